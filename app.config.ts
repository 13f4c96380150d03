import type { ExpoConfig } from 'expo/config';

// The only two values to set before a release. Every other identifier derives from them.
const BUNDLE_ID = process.env.APP_BUNDLE_ID ?? 'com.example.readingfocus';
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID;

const APP_GROUP = `group.${BUNDLE_ID}`;
const BOOK_TYPES = [
  { name: 'EPUB', uti: 'org.idpf.epub-container', mimeType: 'application/epub+zip' },
  { name: 'PDF', uti: 'com.adobe.pdf', mimeType: 'application/pdf' },
];
/** Messaging and mail apps often give a book no better type than the last. The bytes decide anyway. */
const MIME_TYPES = [...BOOK_TYPES.map(({ mimeType }) => mimeType), 'application/octet-stream'];
const IS_BOOK = BOOK_TYPES.map(
  ({ uti }) => `ANY $file.registeredTypeIdentifiers UTI-CONFORMS-TO "${uti}"`,
).join(' OR ');

/** What `src/domain/sync-address.ts` counts as local, beyond the `.local` and plain names that iOS knows as such. */
const LOCAL_DOMAINS = ['lan', 'internal', 'home.arpa'];
const LOCAL_RANGES = [
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '169.254.0.0/16',
  'fc00::/7',
  'fe80::/10',
];
const ALLOWS_HTTP = { NSExceptionAllowsInsecureHTTPLoads: true };

const accessed = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

/** Apple wants a text for each API that a library links, also for the microphone, which the app never asks for. */
const permissionTexts = (require('./assets/locales/en.json') as typeof import('./assets/locales/en.json'))
  .ios;
const LANGUAGES = ['en', 'de', 'ka'];

const config: ExpoConfig = {
  name: 'Reading Focus Timer',
  slug: 'reading-focus-timer',
  version: '1.0.0',
  scheme: 'readingfocus',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`])),
  ios: {
    bundleIdentifier: BUNDLE_ID,
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts,
      CFBundleDocumentTypes: BOOK_TYPES.map(({ name, uti }) => ({
        CFBundleTypeName: name,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [uti],
      })),
      LSSupportsOpeningDocumentsInPlace: false,
      // For a WebDAV server at home.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: Object.fromEntries([
          ...LOCAL_DOMAINS.map((name) => [name, { ...ALLOWS_HTTP, NSIncludesSubdomains: true }]),
          ...LOCAL_RANGES.map((range) => [range, ALLOWS_HTTP]),
        ]),
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeProductInteraction',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
        },
      ],
      NSPrivacyAccessedAPITypes: [
        accessed('UserDefaults', 'CA92.1', '1C8F.1'),
        accessed('FileTimestamp', 'C617.1', '3B52.1'),
        accessed('DiskSpace', 'E174.1'),
        accessed('SystemBootTime', '35F9.1'),
      ],
    },
  },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#a23e1b',
    },
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'ACCESS_NOTIFICATION_POLICY',
    ].map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  web: { output: 'single' },
  // A plugin's changes are applied after those of the plugins below it, so the corrections come first.
  plugins: [
    './plugins/with-entitlements',
    './plugins/with-android-manifest',
    './plugins/with-android-backup',
    './plugins/with-fresh-intents',
    './plugins/with-shared-epubs',
    './plugins/with-download-callback',
    './plugins/with-surface',
    './modules/icloud/app.plugin',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#f7f2e8',
        dark: { backgroundColor: '#151310' },
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#a23e1b', enableRemoteNotifications: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        recordAudioAndroid: false,
        enableBackgroundPlayback: true,
      },
    ],
    'expo-iap',
    ['@kesha-antonov/react-native-background-downloader', { skipMmkvDependency: true }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${BUNDLE_ID}.widgets`,
        groupIdentifier: APP_GROUP,
        widgets: [
          {
            name: 'CurrentBook',
            displayName: 'Current book',
            description: 'Your last lines and your streak.',
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${BUNDLE_ID}.share`,
          appGroupId: APP_GROUP,
          activationRule: `SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $file, ${IS_BOOK}).@count > 0).@count > 0`,
        },
        android: { enabled: true, singleShareMimeTypes: MIME_TYPES, multipleShareMimeTypes: MIME_TYPES },
      },
    ],
    // After expo-widgets and expo-sharing, or their extensions get the wrong version number.
    ['react-native-device-activity', { appGroup: APP_GROUP, copyToTargetFolder: false }],
    './plugins/with-screen-time-sources',
  ],
};

// The plugins serve only the phones, and print their warnings about Apple's tools whenever they are loaded.
export default process.env.APP_WEB_ONLY ? { ...config, plugins: [] } : config;
