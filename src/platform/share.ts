import Share from 'react-native-share';
import type { ShareService } from '@/services/images';

export const share: ShareService = {
  async shareImage(imageUri) {
    const result = await Share.open({ url: imageUri, type: 'image/png', failOnCancel: false });
    return result.dismissedAction ? 'cancelled' : 'shared';
  },
};
