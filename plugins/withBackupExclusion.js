const withLaunchCode = require('./withLaunchCode');

const EXCLUSION_SOURCE = `    do {
      var documentDirectory = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on the document directory failed: %@", error.localizedDescription)
    }`;

/**
 * Excludes the iOS document directory, which holds the database and the handbook files, from iCloud backup.
 * expo-file-system has no API for this, so the app delegate sets it at every launch.
 */
module.exports = function withBackupExclusion(config) {
  return withLaunchCode(config, { tag: 'backup-exclusion', source: EXCLUSION_SOURCE });
};
