// Checks the native projects as `expo prebuild` writes them. Nothing is compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { version } from '../package.json';
import { expo } from '../scripts/expo';

const root = path.join(__dirname, '..');
const project = mkdtempSync(path.join(tmpdir(), 'wear-log-prebuild-'));
const read = (file) => readFileSync(path.resolve(project, file), 'utf8');
const readXml = (file) => XML.parseXMLAsync(read(file));
const androidXml = (file) => readXml(`android/app/src/${file}`);
const iosFile = (name) => read(`ios/FragranceWearLog/${name}`);

function linkedForAndroid() {
  const list = (command) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'],
        { cwd: root, encoding: 'utf8' },
      ),
    );
  const expoModules = Object.values(list('search')).map((module) => module.path);
  const { dependencies, reactNativePath } = list('react-native-config');
  return [reactNativePath, ...expoModules, ...Object.values(dependencies).map((one) => one.root)];
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(root, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], { cwd: project, quiet: true });
});

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  test('nothing goes to a cloud backup or a new phone', async () => {
    const { manifest } = await androidXml('main/AndroidManifest.xml');
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = await androidXml('main/res/xml/data_extraction_rules.xml');
    for (const route of ['cloud-backup', 'device-transfer']) {
      const [rule] = rules['data-extraction-rules'][route];
      expect(rule.include).toBeUndefined();
      // The database is in the file domain.
      expect(rule.exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
    }
  });

  test('a release removes every permission that the app or a linked library asks for', async () => {
    const libraries = linkedForAndroid();
    expect(libraries.map((folder) => path.basename(folder))).toEqual(
      expect.arrayContaining(['expo-sqlite', 'expo-file-system', 'react-native-screens']),
    );
    const manifests = [...libraries, path.join(project, 'android')].flatMap((cwd) =>
      globSync('*/src/{main,release}/AndroidManifest.xml', { cwd }).map((file) =>
        path.join(cwd, file),
      ),
    );
    const permissions = (await Promise.all(manifests.map(readXml)))
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map(({ $ }) => ({ name: $['android:name'], removed: $['tools:node'] === 'remove' }));
    const removed = permissions.filter((one) => one.removed).map((one) => one.name);

    expect(removed).toContain('android.permission.INTERNET');
    expect(permissions.filter((one) => !removed.includes(one.name))).toEqual([]);
  });

  test('a debug build can still reach Metro', async () => {
    const { manifest } = await androidXml('main/AndroidManifest.xml');
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.INTERNET' },
    });
  });

  test('it has the package version and turns with the device', async () => {
    const { manifest } = await androidXml('main/AndroidManifest.xml');
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
    expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });
});

test('the English screens and the chart are not mirrored on a right-to-left device', async () => {
  const { manifest } = await androidXml('main/AndroidManifest.xml');
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
  expect(iosFile('Info.plist')).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
});

describe('iOS', () => {
  test("expo-sqlite's folder is excluded from backups before the app starts", () => {
    expect(read('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
    expect(iosFile('AppDelegate.swift')).toMatch(
      /didFinishLaunching.*\.documentDirectory.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*ReactNativeDelegate\(\)/s,
    );
  });

  test('it asks for no permission, and shares no folder', () => {
    expect(iosFile('Info.plist')).not.toMatch(
      /UsageDescription|LSApplicationQueriesSchemes|UIFileSharingEnabled|UIBackgroundModes/,
    );
    expect(iosFile('FragranceWearLog.entitlements')).not.toContain('<key>');
  });

  test('it has the package version, and runs on an iPad and in landscape', () => {
    expect(iosFile('Info.plist')).toContain(`<string>${version}</string>`);
    expect(iosFile('Info.plist')).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(read('ios/FragranceWearLog.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });
});
