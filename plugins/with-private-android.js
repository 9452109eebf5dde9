const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const nothing = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const FILES = {
  // From Android 12, allowBackup="false" no longer stops a transfer to a new phone.
  'main/res/xml/data_extraction_rules.xml': {
    'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing },
  },
  // Only in a release: a debug build loads its JavaScript over the network.
  'release/AndroidManifest.xml': {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': {
        $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
      },
    },
  },
};

/**
 * Keeps the app's files out of every Android backup, and a release build off the network.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPrivateAndroid(config) {
  const withRules = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(withRules, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const [file, xml] of Object.entries(FILES)) {
        await XML.writeXMLAsync({ path: path.join(sources, file), xml });
      }
      return mod;
    },
  ]);
};
