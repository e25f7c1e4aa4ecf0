const { withAppDelegate, withEntitlementsPlist } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';

// expo-sqlite keeps its files in Documents/SQLite, which iCloud Backup would otherwise copy.
const EXCLUDE_FROM_BACKUP = `    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(notBackedUp)

`;

function withoutICloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error('AppDelegate.swift has changed, so the database can’t be kept out of iCloud Backup.');
    }
    if (!contents.includes(EXCLUDE_FROM_BACKUP)) {
      mod.modResults.contents = contents.replace(ANCHOR, EXCLUDE_FROM_BACKUP + ANCHOR);
    }
    return mod;
  });
}

// expo-notifications asks for remote push by itself. Ours are all local.
function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

module.exports = (config) => withoutPush(withoutICloudBackup(config));
