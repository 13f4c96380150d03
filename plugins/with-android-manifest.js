const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
/** Android 10, the last on which saving to Photos needs that permission. */
const LAST_LEGACY_STORAGE_SDK = '29';

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== WRITE_STORAGE),
      {
        $: {
          'android:name': WRITE_STORAGE,
          'android:maxSdkVersion': LAST_LEGACY_STORAGE_SDK,
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    // For a WebDAV server at home. Android can't allow ranges of addresses, so the app's own check keeps http local.
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] =
      'true';
    return mod;
  });
