import { parse } from 'plist';
import {
  findElements,
  MAIN_MANIFEST_PATH,
  readXmlWithoutComments,
  RESOURCE_DIRECTORY,
} from './support/android-xml';
import {
  findCaptures,
  listFiles,
  listKotlinFiles,
  listSwiftFiles,
  readText,
} from './support/project-files';

test.each([
  ['TypeScript', listFiles('src', /\.tsx?$/), /\bfetch\(|XMLHttpRequest|WebSocket|uri: .https?:/],
  ['Kotlin', listKotlinFiles(), /java\.net\.|okhttp3/],
  ['Swift', listSwiftFiles(), /URLSession|NWConnection/],
])('the %s sources make no network call', (_language, filePaths, networkApiPattern) => {
  expect(filePaths.filter((filePath) => networkApiPattern.test(readText(filePath)))).toEqual([]);
});

test('the Android release manifest removes INTERNET', () => {
  const manifest = readXmlWithoutComments('android/app/src/release/AndroidManifest.xml');

  expect(findElements(manifest, 'uses-permission')).toEqual([
    { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
  ]);
});

test('the Android manifest disables backups', () => {
  const [application] = findElements(readXmlWithoutComments(MAIN_MANIFEST_PATH), 'application');

  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('Android %s excludes every domain', (mode) => {
  const rules = readXmlWithoutComments(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);
  const modeRules = findCaptures(rules, new RegExp(`<${mode}>(.*)</${mode}>`, 'gs')).join();
  const expectedDomains = ['root', 'file', 'database', 'sharedpref', 'external'];

  expect(findElements(modeRules, 'exclude').map(({ domain }) => domain)).toEqual(expectedDomains);
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  expect(parse(readText('ios/Spinery/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test.each([
  // AsyncStorage links its own SQLite, which calls statfs, and does not declare this category.
  ['DiskSpace', 'E174.1'],
  ['FileTimestamp', 'C617.1'],
  ['SystemBootTime', '35F9.1'],
  ['UserDefaults', 'CA92.1'],
])('the iOS privacy manifest declares the %s APIs with reason %s', (category, expectedReason) => {
  const manifest = parse(readText('ios/Spinery/PrivacyInfo.xcprivacy'));

  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [expectedReason],
  });
});

test('the patched camera-roll library does not read the photo library after saving', () => {
  const source = readText(
    'node_modules/@react-native-camera-roll/camera-roll/ios/RNCCameraRoll.mm',
  );

  expect(source).not.toContain('fetchAssetsWithLocalIdentifiers:@[placeholder.localIdentifier]');
});
