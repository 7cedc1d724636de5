import { check, openSettings, request } from 'react-native-permissions';
import { permissions } from '@/platform/permissions';
import { setPlatform } from './set-platform';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
] as const)('requestPermission maps the reply %s to %s', async (reply, expectedStatus) => {
  jest.mocked(request).mockResolvedValueOnce(reply);

  await expect(permissions.requestPermission('camera')).resolves.toBe(expectedStatus);
});

test('checkPermission reads the status without a request', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');

  await expect(permissions.checkPermission('camera')).resolves.toBe('requestable');
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['camera', 'ios', 'ios.permission.CAMERA'],
  ['photos', 'ios', 'ios.permission.PHOTO_LIBRARY_ADD_ONLY'],
  ['camera', 'android', 'android.permission.CAMERA'],
] as const)('%s on %s requests %s', async (name, os, expectedPermission) => {
  setPlatform(os);

  await permissions.requestPermission(name);

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test('photos on Android API 28 requests WRITE_EXTERNAL_STORAGE', async () => {
  setPlatform('android', 28);

  await permissions.requestPermission('photos');

  expect(request).toHaveBeenCalledWith('android.permission.WRITE_EXTERNAL_STORAGE');
});

test.each(['checkPermission', 'requestPermission'] as const)(
  '%s grants photos on Android API 29 without asking the system',
  async (method) => {
    setPlatform('android', 29);

    await expect(permissions[method]('photos')).resolves.toBe('granted');
    expect(check).not.toHaveBeenCalled();
    expect(request).not.toHaveBeenCalled();
  },
);

test("openSettings opens the app's own page", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
