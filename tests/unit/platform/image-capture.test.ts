import { Platform, type View } from 'react-native';
import { captureRef, releaseCapture, type CaptureOptions } from 'react-native-view-shot';
import { createImageCapture } from '@/platform/image-capture';
import type { PixelSize } from '@/services/images';
import { setPlatform } from './set-platform';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const VIEW = {} as View;
const EXPORT_SIZE = { width: 1080, height: 1920 };

/** Models the library: the size options are points on iOS and pixels on Android. */
function getOutputSize(options: CaptureOptions, viewPixels: PixelSize, ratio: number): PixelSize {
  if (options.width === undefined || options.height === undefined) {
    return viewPixels;
  }
  const scale = Platform.OS === 'ios' ? ratio : 1;
  return { width: options.width * scale, height: options.height * scale };
}

async function getCaptureOptions(): Promise<CaptureOptions> {
  await createImageCapture().captureView(VIEW, EXPORT_SIZE);
  return jest.mocked(captureRef).mock.lastCall?.[1] ?? {};
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(captureRef).mockResolvedValue('/tmp/ReactNative/capture.png');
});

describe.each([2, 2.625, 3])('at pixel ratio %s', (ratio) => {
  test('the image is 1080×1920 on iOS', async () => {
    setPlatform('ios');

    const options = await getCaptureOptions();

    expect(getOutputSize(options, EXPORT_SIZE, ratio)).toEqual({ width: 1080, height: 1920 });
  });

  test('the image is 1080×1920 on Android although layout rounds the view', async () => {
    setPlatform('android');
    const viewPixels = { width: 1081, height: 1919 };

    const options = await getCaptureOptions();

    expect(getOutputSize(options, viewPixels, ratio)).toEqual({ width: 1080, height: 1920 });
  });
});

test('captureView requests a temporary PNG file', async () => {
  expect(await getCaptureOptions()).toMatchObject({ format: 'png', result: 'tmpfile' });
});

test.each([
  ['/tmp/ReactNative/a.png', 'file:///tmp/ReactNative/a.png'],
  ['/Users/Ada Lindqvist/a.png', 'file:///Users/Ada%20Lindqvist/a.png'],
  ['file:///data/cache/a.png', 'file:///data/cache/a.png'],
])('captureView resolves the reply %s as %s', async (reply, expectedUri) => {
  jest.mocked(captureRef).mockResolvedValue(reply);

  await expect(createImageCapture().captureView(VIEW, EXPORT_SIZE)).resolves.toBe(expectedUri);
});

test('captureView releases only the previous capture, by its unmodified path', async () => {
  const imageCapture = createImageCapture();
  jest.mocked(captureRef).mockResolvedValueOnce('/tmp/ReactNative/first.png');
  await imageCapture.captureView(VIEW, EXPORT_SIZE);

  await imageCapture.captureView(VIEW, EXPORT_SIZE);

  expect(jest.mocked(releaseCapture).mock.calls).toEqual([['/tmp/ReactNative/first.png']]);
});

test('a failed capture keeps the previous image', async () => {
  const imageCapture = createImageCapture();
  await imageCapture.captureView(VIEW, EXPORT_SIZE);
  jest.mocked(captureRef).mockRejectedValue(new Error('No view found'));

  await expect(imageCapture.captureView(VIEW, EXPORT_SIZE)).rejects.toThrow('No view found');
  expect(releaseCapture).not.toHaveBeenCalled();
});
