const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-sqlite keeps its files in Documents/SQLite. The flag on the folder covers all that is in
// it. File operations can reset the flag, so it is set at every launch.
const EXCLUDE_DATABASE = `    do {
      var folder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try folder.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the database from backups: %@", error.localizedDescription)
    }`;

/**
 * Keeps the database out of iCloud and computer backups. Prebuild fails if Expo's template no
 * longer has the line that this code goes before.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPrivateIos(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE,
      tag: 'exclude-database-from-backups',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};
