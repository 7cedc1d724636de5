import { Platform } from 'react-native';

afterEach(() => {
  jest.restoreAllMocks();
});

/** Sets `Platform.OS` and `Platform.Version` until the end of the current test. */
export function setPlatform(os: 'android' | 'ios', version = 36): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
