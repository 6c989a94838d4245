const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const { join } = require('node:path');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/**
 * app.json blocks INTERNET in the main manifest. Debug builds need it to reach Metro, so this declares it in
 * their manifests, which take priority in the manifest merge.
 */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = join(sourceDirectory, buildType, 'AndroidManifest.xml');
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);
};
