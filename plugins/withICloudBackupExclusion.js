const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The first statement of application(_:didFinishLaunchingWithOptions:) in Expo's template.
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUSION_SOURCE = `    do {
      var documentsDirectory = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup: %@", error.localizedDescription)
    }`;

/**
 * iOS backs up the documents directory, which holds the records and photos, and expo-file-system
 * has no API to exclude it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withICloudBackupExclusion = (config) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents replaces an earlier block with this tag, and throws when anchor has no match.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'icloud-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

module.exports = withICloudBackupExclusion;
