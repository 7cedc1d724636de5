import { runReactNativeCommand } from './support/project-files';

type PlatformName = 'android' | 'ios';

const ML_KIT_LIBRARY = '@react-native-ml-kit/text-recognition';
const SHARED_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-community/slider',
  '@react-native-documents/picker',
  'react-native-bootsplash',
  'react-native-gesture-handler',
  'react-native-haptic-feedback',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-permissions',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-sound',
  'react-native-svg',
  'react-native-view-shot',
  'react-native-vision-camera',
  'react-native-worklets',
];

let dependencies: { name: string; platforms: Record<PlatformName, object | null> }[];

beforeAll(() => {
  dependencies = Object.values(JSON.parse(runReactNativeCommand(['config'])).dependencies);
});

function getLinkedLibraries(platform: PlatformName): Set<string> {
  return new Set(
    dependencies.filter(({ platforms }) => platforms[platform]).map(({ name }) => name),
  );
}

test('Android links the shared libraries and ML Kit', () => {
  expect(getLinkedLibraries('android')).toEqual(new Set([...SHARED_LIBRARIES, ML_KIT_LIBRARY]));
});

test('iOS links the shared libraries without ML Kit', () => {
  expect(getLinkedLibraries('ios')).toEqual(new Set(SHARED_LIBRARIES));
});
