import path from 'node:path';
import { parse } from 'plist';
import { PRODUCT_IDS } from '@/services/purchases';
import { findCaptures, listFiles, readText } from './support/project-files';

const appInfo = parse(readText('ios/Spinery/Info.plist'));

test.each([
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('Info.plist explains %s', (key) => {
  expect(appInfo[key]).toMatch(/^Spinery .+\.$/);
});

test('the Podfile includes only the camera and add-only photo permission handlers', () => {
  expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera', 'PhotoLibraryAddOnly'])");
});

test('the Podfile sets the deployment target of resource bundles after installation', () => {
  const [postInstallHook] = findCaptures(readText('ios/Podfile'), /post_install do (.*?)\bend\b/gs);

  expect(postInstallHook).toContain('set_resource_bundle_deployment_targets(installer)');
});

test('Info.plist registers the spinery URL scheme', () => {
  expect(appInfo.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['spinery'] }]);
});

test('Info.plist starts one scene with SceneDelegate', () => {
  expect(appInfo.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
    },
  });
});

test("Info.plist enables the native stack's statusBarStyle option", () => {
  expect(appInfo.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
  '%s allows portrait and landscape',
  (key) => {
    expect(appInfo[key]).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    );
  },
);

test('the launch storyboard exists', () => {
  expect(listFiles('ios/Spinery', /\.storyboard$/)).toEqual([
    `ios/Spinery/${appInfo.UILaunchStoryboardName}.storyboard`,
  ]);
});

test('the widget is a WidgetKit extension', () => {
  expect(parse(readText('ios/SpineryWidget/Info.plist')).NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test.each(
  ['ios/Spinery', 'ios/SpineryWidget'].flatMap((directory) =>
    listFiles(directory, /\.(imageset|appiconset)$/),
  ),
)('%s holds exactly the images that it lists', (imageSet) => {
  const listedNames = findCaptures(readText(`${imageSet}/Contents.json`), /"filename" ?: "(.+)"/g);

  expect(listFiles(imageSet, /\.png$/).map((image) => path.basename(image))).toEqual(listedNames);
});

test('the StoreKit configuration has two subscriptions in one group and a non-consumable', () => {
  expect(JSON.parse(readText('ios/Spinery/Products.storekit'))).toMatchObject({
    products: [{ productID: PRODUCT_IDS.lifetime, type: 'NonConsumable' }],
    subscriptionGroups: [
      {
        subscriptions: [
          { productID: PRODUCT_IDS.monthly, recurringSubscriptionPeriod: 'P1M' },
          { productID: PRODUCT_IDS.yearly, recurringSubscriptionPeriod: 'P1Y' },
        ],
      },
    ],
  });
});
