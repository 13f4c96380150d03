import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { IOSConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { checkAddress } from '@/domain/sync-address';
import { removeFolder, scratchFolder } from '../support/server';

const BUNDLE_ID = 'org.test.reader';
const TEAM = 'ABCDE12345';
const SCREEN_TIME = ['ActivityMonitorExtension', 'ShieldAction', 'ShieldConfiguration'];
const APP = 'ios/ReadingFocusTimer';
const SHARE_EXTENSION = 'ios/expo-sharing-extension/ShareIntoViewController.swift';
const INPUTS = 'package.json app.config.ts react-native.config.js assets plugins targets modules'.split(' ');

const root = scratchFolder();
const read = (path) => readFileSync(join(root, path), 'utf8');
const squeezed = (path) => read(path).replace(/>\s+</g, '><');
const run = (...command) =>
  execFileSync(process.execPath, command, {
    cwd: root,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APP_BUNDLE_ID: BUNDLE_ID,
      APPLE_TEAM_ID: TEAM,
    },
  });

/** The release settings of each Xcode target, by its name. */
let targets;

beforeAll(() => {
  registerDynamicLanguage({ swift });
  INPUTS.forEach((path) => cpSync(path, join(root, path), { recursive: true }));
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  run(
    'node_modules/expo/bin/cli',
    'prebuild',
    '--no-install',
    '--template',
    resolve('node_modules/expo/template.tgz'),
  );

  const project = IOSConfig.XcodeUtils.getPbxproj(root);
  const unquoted = (value) => String(value).replace(/^"|"$/g, '');
  targets = Object.fromEntries(
    IOSConfig.Target.getNativeTargets(project).map(([, target]) => {
      const [, { buildSettings }] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(project, {
        configurationListId: target.buildConfigurationList,
        buildConfiguration: 'Release',
      });
      return [
        unquoted(target.name),
        Object.fromEntries(Object.entries(buildSettings).map(([name, value]) => [name, unquoted(value)])),
      ];
    }),
  );
});
afterAll(() => removeFolder(root));

const entitlements = (target) => squeezed(join('ios', targets[target].CODE_SIGN_ENTITLEMENTS));

describe('the iOS project', () => {
  it('has the app and five extensions, with one bundle id, team and app group', () => {
    expect(Object.keys(targets).sort()).toEqual(
      ['ReadingFocusTimer', 'ExpoWidgetsTarget', 'expo-sharing-extension', ...SCREEN_TIME].sort(),
    );
    for (const [name, settings] of Object.entries(targets)) {
      expect(settings.PRODUCT_BUNDLE_IDENTIFIER, name).toMatch(new RegExp(`^${BUNDLE_ID}`));
      expect(settings.DEVELOPMENT_TEAM, name).toBe(TEAM);
      expect(entitlements(name)).toContain(`<string>group.${BUNDLE_ID}</string>`);
    }
  });

  it('lets the Screen Time extensions run on the oldest iOS that the app does', () => {
    for (const name of SCREEN_TIME) {
      expect(targets[name].IPHONEOS_DEPLOYMENT_TARGET).toBe(
        targets.ReadingFocusTimer.IPHONEOS_DEPLOYMENT_TARGET,
      );
      expect(entitlements(name)).toContain('<key>com.apple.developer.family-controls</key><true/>');
      expect(globSync(`targets/${name}/*.swift`, { cwd: root })).toHaveLength(2);
    }
  });

  it('gives every extension the version of the app', () => {
    const [, version] = /CFBundleShortVersionString<\/key><string>(.*?)</.exec(squeezed(`${APP}/Info.plist`));
    const { ReadingFocusTimer: _app, ...extensions } = targets;
    for (const [name, settings] of Object.entries(extensions))
      expect(settings.MARKETING_VERSION, name).toBe(version);
  });

  it('hears of finished downloads in AppDelegate', () => {
    const classes = parse('swift', read(`${APP}/AppDelegate.swift`))
      .root()
      .findAll({ rule: { kind: 'class_declaration' } });
    const hearing = classes.filter((node) => node.text().includes('handleEventsForBackgroundURLSession'));
    expect(hearing.map((node) => node.field('name').text())).toEqual(['AppDelegate']);
  });

  it('is entitled to CloudKit, iCloud documents and Screen Time, and not to push', () => {
    const own = entitlements('ReadingFocusTimer');
    for (const part of ['>CloudKit<', '>CloudDocuments<', `>iCloud.${BUNDLE_ID}<`, 'family-controls'])
      expect(own).toContain(part);
    expect(own).toContain('icloud-container-environment</key><string>Production<');
    expect(own).not.toContain('aps-environment');
  });

  it('opens EPUB and PDF files, shows Live Activities, and explains each API that its libraries link', () => {
    const info = squeezed(`${APP}/Info.plist`);
    for (const type of ['org.idpf.epub-container', 'com.adobe.pdf']) {
      expect(info).toContain(`<key>LSItemContentTypes</key><array><string>${type}</string>`);
      expect(read('ios/expo-sharing-extension/Info.plist')).toContain(type);
    }
    expect(info).toContain('<key>LSSupportsOpeningDocumentsInPlace</key><false/>');
    expect(info).toContain('<key>NSSupportsLiveActivities</key><true/>');
    expect(info.match(/NS\w+UsageDescription/g).sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('goes on reading aloud in the background', () => {
    expect(squeezed(`${APP}/Info.plist`)).toContain(
      '<key>UIBackgroundModes</key><array><string>audio</string></array>',
    );
  });

  it('takes a shared book that is offered under the EPUB type, alone or beside its web address', () => {
    expect(read(SHARE_EXTENSION)).toMatch(/func parseProvider.*\n.*UTType\.epub/);
  });

  it.each([
    ['nas.lan', 'lan'],
    ['nas.internal', 'internal'],
    ['nas.home.arpa', 'home.arpa'],
    ['10.1.2.3', '10.0.0.0/8'],
    ['172.20.0.1', '172.16.0.0/12'],
    ['192.168.1.2', '192.168.0.0/16'],
    ['[fd00::1]', 'fc00::/7'],
  ])('allows plain http to %s, as the app does', (host, exception) => {
    expect(checkAddress(`http://${host}`)).toHaveProperty('url');
    expect(squeezed(`${APP}/Info.plist`)).toContain(
      `<key>${exception}</key><dict><key>NSExceptionAllowsInsecureHTTPLoads</key><true/>`,
    );
  });

  it('has permission texts in three languages, and a privacy manifest', () => {
    const texts = ['en', 'de', 'ka'].map((language) =>
      read(`${APP}/Supporting/${language}.lproj/InfoPlist.strings`),
    );
    texts.forEach((text) =>
      expect(text).toMatch(/NSPhotoLibraryAddUsageDescription[\s\S]*NSLocalNetworkUsageDescription/),
    );
    expect(new Set(texts).size).toBe(3);
    expect(squeezed(`${APP}/PrivacyInfo.xcprivacy`)).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  it('does not link the library of Android’s countdown', () => {
    const linked = (platform) =>
      Object.keys(
        JSON.parse(
          run('node_modules/expo/bin/autolinking', 'react-native-config', '--json', '--platform', platform),
        ).dependencies,
      );
    expect(linked('ios')).not.toContain('react-native-notify-kit');
    expect(linked('android')).toContain('react-native-notify-kit');
  });

  it('has no syntax error in our Swift', () => {
    const errors = (source) =>
      parse('swift', source)
        .root()
        .findAll({ rule: { kind: 'ERROR' } })
        .map((node) => node.text());
    expect(errors('class { func }')).not.toEqual([]);
    const files = globSync(['modules/**/*.swift', `${APP}/AppDelegate.swift`, SHARE_EXTENSION], {
      cwd: root,
    });
    expect(files.length).toBeGreaterThan(1);
    for (const file of files) expect(errors(read(file)), file).toEqual([]);
  });
});

describe('the Android project', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  it('asks for no permission that it does not need', () => {
    const asked = manifest()
      .match(/<uses-permission [^>]*>/g)
      .filter((tag) => !tag.includes('tools:node="remove"'))
      .map((tag) => /name="[\w.]*\.(\w+)"/.exec(tag)[1]);
    expect(asked.sort()).toEqual([
      'BILLING',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('may write to storage only up to Android 10, where saving to Photos needs it', () => {
    const [tag] = /<uses-permission [^>]*WRITE_EXTERNAL_STORAGE[^>]*>/.exec(manifest());
    expect(tag).toContain('android:maxSdkVersion="29"');
  });

  it('allows plain http in a release too, for a WebDAV server at home', () => {
    expect(manifest()).toMatch(/<application [^>]*android:usesCleartextTraffic="true"/);
  });

  it.each(['SEND', 'SEND_MULTIPLE', 'VIEW'])('takes EPUB and PDF files by %s', (action) => {
    const filters = manifest().match(/<intent-filter[\s\S]*?<\/intent-filter>/g);
    const taking = filters.filter((filter) => filter.includes(`action.${action}"`)).join();
    expect(taking).toContain('application/epub+zip');
    expect(taking).toContain('application/pdf');
  });

  it('gives a new phone the records from the cloud, the books too by cable, and never the keychain', () => {
    const rules = (attribute) =>
      read(`android/app/src/main/res/${new RegExp(`${attribute}="@(.*?)"`).exec(manifest())[1]}.xml`);
    const included = (xml) =>
      [...xml.matchAll(/<include domain="(\w+)" path="(.*?)"/g)].map(([, ...path]) => path.join('/'));
    const [cloud, cable] = rules('dataExtractionRules').split('<device-transfer>').map(included);
    expect(cloud).toEqual(['file/SQLite', 'file/mmkv']);
    expect(cable).toEqual([...cloud, 'file/reader']);
    expect(included(rules('fullBackupContent'))).toEqual(cloud);
  });

  it('forgets the link of an earlier launch before any library reads it, and keeps a new one', () => {
    const activity = read(`android/app/src/main/java/${BUNDLE_ID.replaceAll('.', '/')}/MainActivity.kt`);
    expect(activity).toMatch(/fun onCreate[^}]*LAUNCHED_FROM_HISTORY[^}]*setIntent[^}]*super\.onCreate/);
    expect(activity).toMatch(/fun onNewIntent[^}]*setIntent\(intent\)[^}]*super\.onNewIntent/);
  });

  it('has the icon that the countdown names', () => {
    expect(globSync('android/app/src/main/res/*/notification_icon.png', { cwd: root })).not.toEqual([]);
  });
});
