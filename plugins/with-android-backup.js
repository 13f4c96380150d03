/**
 * Says what a new Android phone gets from the old one. expo-secure-store's own rules would leave out the whole library.
 * The keychain is in the shared preferences, and stays behind.
 */
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

/** Google's cloud skips an app that has more than 25 MB, so it gets no books. */
const RECORDS = ['SQLite', 'mmkv'];
const WITH_FILES = [...RECORDS, 'reader'];

const include = (paths) => paths.map((path) => `<include domain="file" path="${path}"/>`).join('');

/** By the manifest's attribute. The first serves up to Android 11. */
const RULES = {
  fullBackupContent: ['backup_rules', `<full-backup-content>${include(RECORDS)}</full-backup-content>`],
  dataExtractionRules: [
    'data_extraction_rules',
    `<data-extraction-rules><cloud-backup>${include(RECORDS)}</cloud-backup><device-transfer>${include(WITH_FILES)}</device-transfer></data-extraction-rules>`,
  ],
};

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      for (const [name, xml] of Object.values(RULES)) writeFileSync(join(folder, `${name}.xml`), xml);
      return mod;
    },
  ]);

module.exports = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, [name]] of Object.entries(RULES))
      application.$[`android:${attribute}`] = `@xml/${name}`;
    return mod;
  });
