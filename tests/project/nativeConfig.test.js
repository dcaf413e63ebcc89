import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import config from '../../app.config';
import permissions from '../../native/permissions.json';

const ROOT = path.resolve(__dirname, '../..');
let copy;

// Maven libraries are not installed here. Each row holds what one asks for and the app does not need.
const FROM_MAVEN = [
  [
    'expo-notifications',
    'me.leolin:ShortcutBadger:1.1.22',
    [
      'com.sec.android.provider.badge.permission.READ',
      'com.sec.android.provider.badge.permission.WRITE',
      'com.htc.launcher.permission.READ_SETTINGS',
      'com.htc.launcher.permission.UPDATE_SHORTCUT',
      'com.sonyericsson.home.permission.BROADCAST_BADGE',
      'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
      'com.anddoes.launcher.permission.UPDATE_COUNT',
      'com.majeur.launcher.permission.UPDATE_BADGE',
      'com.huawei.android.launcher.permission.CHANGE_BADGE',
      'com.huawei.android.launcher.permission.READ_SETTINGS',
      'com.huawei.android.launcher.permission.WRITE_SETTINGS',
      'android.permission.READ_APP_BADGE',
      'com.oppo.launcher.permission.READ_SETTINGS',
      'com.oppo.launcher.permission.WRITE_SETTINGS',
      'me.everything.badger.permission.BADGE_COUNT_READ',
      'me.everything.badger.permission.BADGE_COUNT_WRITE',
    ],
  ],
  [
    'expo-notifications',
    'com.google.firebase:firebase-messaging:25.0.1',
    ['android.permission.WAKE_LOCK', 'com.google.android.c2dm.permission.RECEIVE'],
  ],
  [
    'expo-application',
    'com.android.installreferrer:installreferrer:2.2',
    ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  ],
];

const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8');
const node = (...words) =>
  execFileSync(process.execPath, words, { cwd: copy, encoding: 'utf8', stdio: 'pipe' });
const linked = (platform, command = 'resolve') =>
  JSON.parse(
    node(require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'),
  );
const permissionTags = (xml) => [
  ...xml.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"[^>]*>/g),
];

// Generates the real native projects, which takes no phone SDK, in a scratch copy.
beforeAll(() => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), 'quiet-prep-native-'));
  for (const name of ['package.json', 'app.config.js', 'native', 'assets', 'src']) {
    fs.cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  node(path.join(ROOT, 'scripts/expo.mjs'), 'prebuild', '--no-install');
});

afterAll(() => fs.rmSync(copy, { recursive: true }));

describe('Android', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const declared = (removed) =>
    permissionTags(manifest())
      .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
      .map(([, name]) => name)
      .sort();

  test('nothing goes to a cloud backup or a device transfer', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const section of ['cloud-backup', 'device-transfer']) {
      const [, inside] = rules.match(new RegExp(`<${section}>([^]*)</${section}>`));
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
        expect(inside).toContain(`<exclude domain="${domain}" path="." />`);
      }
    }
    expect(rules).not.toContain('<include');
  });

  test('the splash is dark in both themes', () => {
    const colours = (folder) => read(`android/app/src/main/res/${folder}/colors.xml`);
    expect(colours('values')).toContain('"splashscreen_background">#15111D<');
    expect(colours('values-night')).not.toContain('splashscreen_background');
  });

  test('the secure flag is set as the activity is created', () => {
    expect(read('android/app/src/main/java/app/quietprep/MainActivity.kt')).toMatch(
      /super\.onCreate\(null\)\n.*\n\s*window\.addFlags\(.*FLAG_SECURE\)/,
    );
  });

  test('the manifest asks for the listed permissions and removes the blocked ones', () => {
    expect(declared(false)).toEqual(Object.keys(permissions.used).sort());
    expect(declared(true)).toEqual([...permissions.blocked].sort());
  });

  test('no library brings a permission that is neither listed nor blocked', () => {
    const folders = [
      ...linked('android').modules.flatMap(({ projects }) =>
        projects.map(({ sourceDir }) => sourceDir),
      ),
      ...Object.values(linked('android', 'react-native-config').dependencies).map(
        ({ platforms }) => platforms.android.sourceDir,
      ),
    ];
    const brought = folders
      .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
      .filter((file) => fs.existsSync(file))
      .flatMap((file) => permissionTags(fs.readFileSync(file, 'utf8')).map(([, name]) => name));
    expect(brought).toContain('android.permission.POST_NOTIFICATIONS');
    const known = [...Object.keys(permissions.used), ...permissions.blocked];
    expect(brought.filter((name) => !known.includes(name))).toEqual([]);
  });

  test.each(FROM_MAVEN)(
    '%s still uses %s, whose permissions are removed',
    (name, library, asked) => {
      expect(read(`node_modules/${name}/android/build.gradle`)).toContain(library);
      expect(declared(true)).toEqual(expect.arrayContaining(asked));
    },
  );

  test("the network's state stays readable, as Play Billing's transport code needs", () => {
    expect(declared(false)).toContain('android.permission.ACCESS_NETWORK_STATE');
  });

  test('the version code comes from the config', () => {
    expect(read('android/app/build.gradle')).toContain(
      `versionCode ${config.android.versionCode}\n`,
    );
  });

  test('the upload key, where Gradle is given one, has the last word on signing a release', () => {
    const gradle = read('android/app/build.gradle');
    expect(gradle.match(/signingConfig =? ?signingConfigs\.\w+/g).at(-1)).toMatch(/\.upload$/);
    expect(gradle).toMatch(/^if \(project\.hasProperty\('UPLOAD_FILE'\)\) \{\n\s+android \{/m);
  });

  test('over-the-air updates are off', () => {
    expect(manifest()).toContain('expo.modules.updates.ENABLED" android:value="false"');
  });
});

describe('iOS', () => {
  test('there is no entitlement, no background mode and no over-the-air update', () => {
    expect(read('ios/QuietPrep/QuietPrep.entitlements')).not.toContain('<key>');
    expect(read('ios/QuietPrep/Info.plist')).not.toContain('UIBackgroundModes');
    expect(read('ios/QuietPrep/Supporting/Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false/);
  });

  test('the build number comes from the config', () => {
    expect(read('ios/QuietPrep/Info.plist')).toMatch(
      new RegExp(`CFBundleVersion</key>\\s*<string>${config.ios.buildNumber}<`),
    );
  });

  test('Face ID is all that it asks to use, and its name gives nothing away', () => {
    const info = read('ios/QuietPrep/Info.plist');
    expect(info.match(/\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
    expect(info).toMatch(/CFBundleDisplayName<\/key>\s*<string>Quiet Prep</);
    expect(info).not.toMatch(/confess/i);
  });

  test('the backup exclusion is linked to launch, and names the folder that expo-sqlite uses', () => {
    const subscribers = linked('apple').modules.flatMap((module) => module.appDelegateSubscribers);
    expect(subscribers).toContain('BackupExclusionSubscriber');
    expect(read('native/backup-exclusion/ios/BackupExclusionSubscriber.swift')).toMatch(
      /documentsDirectory\.appendingPathComponent\("SQLite"[^]*isExcludedFromBackup = true/,
    );
    expect(read('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });
});
