import path from 'node:path';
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
  readAllText,
  readText,
} from './support/project-files';

const manifest = readXmlWithoutComments(MAIN_MANIFEST_PATH);
const resourceXml = listFiles(RESOURCE_DIRECTORY, /\.xml$/)
  .map(readXmlWithoutComments)
  .join('\n');
const buildScript = readText('android/app/build.gradle');

/** Returns each resource as `type/name`. */
function listDefinedResources(): string[] {
  const fileResources = listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).map((filePath) => {
    const { dir, name } = path.parse(filePath);
    const [type] = path.basename(dir).split('-');
    return `${type}/${name}`;
  });
  const valueResources = ['color', 'dimen', 'string', 'style'].flatMap((type) =>
    findElements(resourceXml, type).map(({ name }) => `${type}/${name}`),
  );
  return [...fileResources, ...valueResources, ...findCaptures(resourceXml, /@\+(id\/\w+)/g)];
}

function findUndefinedResources(references: string[]): string[] {
  const definedResources = listDefinedResources();
  return references.filter((reference) => !definedResources.includes(reference));
}

test('every resource that Kotlin names exists', () => {
  const references = findCaptures(readAllText(listKotlinFiles()), /(?<![\w.])R\.(\w+\.\w+)/g);

  expect(findUndefinedResources(references.map((name) => name.replace('.', '/')))).toEqual([]);
});

test("every resource that XML names exists, other than AppCompat's", () => {
  const references = findCaptures(manifest + resourceXml, /@(\w+\/(?!abc_)[\w.]+)/g);

  expect(findUndefinedResources(references)).toEqual([]);
});

test.each(findCaptures(manifest, /android:name="\.([\w.]+)"/g))(
  'the manifest component %s has a source file',
  (className) => {
    expect(listKotlinFiles()).toContain(
      `android/app/src/main/java/app/spinery/${className.replaceAll('.', '/')}.kt`,
    );
  },
);

test('the manifest declares only the permissions that the app uses', () => {
  expect(findElements(manifest, 'uses-permission')).toEqual([
    { 'android:name': 'android.permission.INTERNET' },
    { 'android:name': 'android.permission.ACCESS_NETWORK_STATE' },
    { 'android:name': 'android.permission.CAMERA' },
    { 'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE', 'android:maxSdkVersion': '28' },
  ]);
});

test('the manifest does not require a camera', () => {
  expect(findElements(manifest, 'uses-feature')).toEqual([
    { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    { 'android:name': 'android.hardware.camera.autofocus', 'android:required': 'false' },
  ]);
});

test('the manifest registers the spinery URL scheme', () => {
  expect(findElements(manifest, 'data')).toEqual([{ 'android:scheme': 'spinery' }]);
});

test('the app theme has dark status bar icons by default', () => {
  expect(findCaptures(resourceXml, /"android:windowLightStatusBar">(\w+)/g)).toEqual(['true']);
});

test('the launcher icon is adaptive and has a monochrome layer', () => {
  const icon = readText(`${RESOURCE_DIRECTORY}/mipmap-anydpi/ic_launcher.xml`);
  const expectedTags = ['adaptive-icon', 'background', 'foreground', 'monochrome'];

  expect(findCaptures(icon, /<([\w-]+)/g)).toEqual(expectedTags);
});

test('the share provider exposes both directories that view capture can choose', () => {
  const providerPaths = readText(`${RESOURCE_DIRECTORY}/xml/share_download_paths.xml`);
  const expectedTags = ['cache-path', 'external-cache-path'];

  expect(findCaptures(providerPaths, /<([\w-]+-path) /g)).toEqual(expectedTags);
});

test('versionName equals the package version', () => {
  const { version } = JSON.parse(readText('package.json'));

  expect(findCaptures(buildScript, /versionName "(.+)"/g)).toEqual([version]);
});

test('the release build uses the release signing configuration only', () => {
  const signingPattern = /buildTypes \{.*release \{.*?signingConfig = (\S+)\n/gs;

  expect(findCaptures(buildScript, signingPattern)).toEqual([
    'signingConfigs.findByName("release")',
  ]);
});
