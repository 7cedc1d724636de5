import { act, render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Camera, type CameraRef, type CameraViewProps } from 'react-native-vision-camera';
import { CameraPreview } from '@/platform/CameraPreview';
import type { CameraHandle } from '@/services/camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  usePhotoOutput: ({ containerFormat }: { containerFormat: string }) => ({
    capturePhotoToFile: async () => ({ filePath: `/tmp/photo.${containerFormat}` }),
  }),
}));

function renderPreview({ hasTorch = true, isActive = true, isTorchOn = false } = {}) {
  const focusTo = jest.fn();
  const camera = { focusTo, controller: { device: { hasTorch } } } as unknown as CameraRef;
  jest.mocked(Camera).mockImplementation(function FakeCamera({ ref }) {
    useImperativeHandle(ref, () => camera);
    return null;
  });
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onUnavailable: jest.fn() };
  render(<CameraPreview {...props} isActive={isActive} isTorchOn={isTorchOn} />);
  return { ...props, focusTo };
}

function getCameraProps(): CameraViewProps {
  const props = jest.mocked(Camera).mock.lastCall?.[0];
  if (!props) {
    throw new Error('Camera has not rendered');
  }
  return props;
}

function emitStarted(): void {
  act(() => getCameraProps().onStarted?.());
}

function emitError(): void {
  act(() => getCameraProps().onError?.(new Error('camera error')));
}

test.each([true, false])('onReady reports hasTorch %s once the session starts', (hasTorch) => {
  const { onReady } = renderPreview({ hasTorch });

  emitStarted();

  expect(onReady.mock.calls).toEqual([[{ hasTorch }]]);
});

test('takePhoto resolves the bare path of a JPEG as a file URI', async () => {
  const { ref } = renderPreview();

  await expect(ref.current?.takePhoto()).resolves.toBe('file:///tmp/photo.jpeg');
});

test('focusAt resolves although focusing fails', async () => {
  const { ref, focusTo } = renderPreview();
  focusTo.mockRejectedValue(new Error('focus cancelled'));

  await expect(ref.current?.focusAt({ x: 10, y: 20 })).resolves.toBeUndefined();
  expect(focusTo).toHaveBeenCalledWith({ x: 10, y: 20 });
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('isTorchOn %s sets torchMode %s on a running session', (isTorchOn, expectedMode) => {
  renderPreview({ isTorchOn });

  emitStarted();

  expect(getCameraProps().torchMode).toBe(expectedMode);
});

test('torchMode is not set on a camera without a torch', () => {
  renderPreview({ hasTorch: false });

  emitStarted();

  expect(getCameraProps()).not.toHaveProperty('torchMode');
});

test('torchMode is not set after the session stops', () => {
  renderPreview({ isTorchOn: true });
  emitStarted();

  act(() => getCameraProps().onStopped?.());

  expect(getCameraProps()).not.toHaveProperty('torchMode');
});

test('an error before the session starts calls onUnavailable', () => {
  const { onUnavailable } = renderPreview();

  emitError();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('an error in a running session does not call onUnavailable', () => {
  const { onUnavailable } = renderPreview();
  emitStarted();

  emitError();

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('an error after the session is deactivated does not call onUnavailable', () => {
  const { onUnavailable } = renderPreview({ isActive: false });

  emitError();

  expect(onUnavailable).not.toHaveBeenCalled();
});
