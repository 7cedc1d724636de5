import Share from 'react-native-share';
import { share } from '@/platform/share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const IMAGE_URI = 'file:///cache/shelf.png';

test('shareImage passes only the image to the share sheet', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: 'com.example.target' });

  await expect(share.shareImage(IMAGE_URI)).resolves.toBe('shared');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: IMAGE_URI,
    type: 'image/png',
    failOnCancel: false,
  });
});

test('shareImage resolves cancelled when the sheet is dismissed', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, message: '', dismissedAction: true });

  await expect(share.shareImage(IMAGE_URI)).resolves.toBe('cancelled');
});

test('shareImage rejects when the share target fails', async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error('activityError'));

  await expect(share.shareImage(IMAGE_URI)).rejects.toThrow('activityError');
});
