const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** Inserts the Swift `source` at the start of the iOS app delegate's launch method. */
module.exports = function withLaunchCode(config, { tag, source }) {
  return withAppDelegate(config, (modConfig) => {
    // mergeContents throws if the anchor is missing, so a changed template fails the build.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: source,
      tag,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
