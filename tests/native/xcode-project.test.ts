import path from 'node:path';
import { parse } from 'plist';
import { findCaptures, listFiles, readAllText, readText } from './support/project-files';
import { getBuildSettings, listDependencyNames, listPhaseFiles } from './support/xcode-project';

const { version } = JSON.parse(readText('package.json'));

function listBundledFontNames(targetName: string): string[] {
  return listPhaseFiles(targetName, 'Resources')
    .filter((filePath) => filePath.endsWith('.ttf'))
    .map((filePath) => path.basename(filePath));
}

describe.each([
  ['Spinery', 'app.spinery'],
  ['SpineryWidget', 'app.spinery.widget'],
])('the %s target', (targetName, expectedBundleId) => {
  const infoPlistPath = `${targetName}/Info.plist`;
  const entitlementsPath = `${targetName}/${targetName}.entitlements`;

  test('compiles exactly its own and the shared source files', () => {
    const expectedFiles = ['ios/Shared', `ios/${targetName}`].flatMap((directory) =>
      listFiles(directory, /\.(swift|mm?)$/),
    );

    expect(listPhaseFiles(targetName, 'Sources')).toEqual(expectedFiles);
  });

  test('bundles exactly its own asset catalogues, storyboards and privacy manifest', () => {
    const resources = listPhaseFiles(targetName, 'Resources');

    expect(resources.filter((filePath) => filePath.startsWith('ios/'))).toEqual(
      listFiles(`ios/${targetName}`, /\.(xcassets|storyboard|xcprivacy)$/),
    );
  });

  test('registers exactly the fonts that it bundles', () => {
    const info = parse(readText(`ios/${infoPlistPath}`));

    expect(info.UIAppFonts).toEqual(listBundledFontNames(targetName));
  });

  test('is entitled to the App Group of the snapshot file', () => {
    const source = readText('ios/Shared/WidgetSnapshotFile.swift');

    expect(parse(readText(`ios/${entitlementsPath}`))).toEqual({
      'com.apple.security.application-groups': findCaptures(source, /appGroupId = "(.+)"/g),
    });
  });

  test.each(['Debug', 'Release'])('has its identity and signing in %s', (configurationName) => {
    expect(getBuildSettings(targetName, configurationName)).toMatchObject({
      CODE_SIGN_ENTITLEMENTS: entitlementsPath,
      DEVELOPMENT_TEAM: '$(SPINERY_APPLE_TEAM_ID)',
      INFOPLIST_FILE: infoPlistPath,
      IPHONEOS_DEPLOYMENT_TARGET: 15.1,
      MARKETING_VERSION: version,
      PRODUCT_BUNDLE_IDENTIFIER: expectedBundleId,
      TARGETED_DEVICE_FAMILY: '1,2',
    });
  });
});

test('the app builds and embeds the widget extension', () => {
  expect(listDependencyNames('Spinery')).toEqual(['SpineryWidget']);
  expect(listPhaseFiles('Spinery', 'CopyFiles')).toEqual(['ios/SpineryWidget.appex']);
});

test('the app bundles every font and sound', () => {
  const resources = listPhaseFiles('Spinery', 'Resources');

  expect(resources.filter((filePath) => filePath.startsWith('assets/'))).toEqual(
    listFiles('assets', /\.(ttf|wav)$/),
  );
});

test('the widget bundles exactly the fonts that it uses', () => {
  const source = readAllText(listFiles('ios/SpineryWidget', /\.swift$/));
  const usedFontNames = findCaptures(source, /Font\.custom\("([^"]+)"/g);

  expect(listBundledFontNames('SpineryWidget')).toEqual(usedFontNames.map((name) => `${name}.ttf`));
});
