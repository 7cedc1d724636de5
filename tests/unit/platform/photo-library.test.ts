import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { photoLibrary } from '@/platform/photo-library';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const IMAGE_URI = 'file:///cache/shelf.png';

test('saveImage names no album, so add-only access is enough', async () => {
  await photoLibrary.saveImage(IMAGE_URI);

  expect(CameraRoll.saveAsset).toHaveBeenLastCalledWith(IMAGE_URI, { type: 'photo' });
});

test('saveImage rejects when the library cannot save', async () => {
  jest.mocked(CameraRoll.saveAsset).mockRejectedValueOnce(new Error('E_UNABLE_TO_SAVE'));

  await expect(photoLibrary.saveImage(IMAGE_URI)).rejects.toThrow('E_UNABLE_TO_SAVE');
});
