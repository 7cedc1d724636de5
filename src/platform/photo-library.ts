import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import type { PhotoLibrary } from '@/services/images';

export const photoLibrary: PhotoLibrary = {
  async saveImage(imageUri) {
    // Passing an `album` would require full access to the photo library on iOS.
    await CameraRoll.saveAsset(imageUri, { type: 'photo' });
  },
};
