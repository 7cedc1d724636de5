import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  type ReactElement,
} from 'react';
import { Image, type ImageProps } from 'react-native';

export type ImageStatus = 'loading' | 'loaded' | 'failed' | 'unmounted';

/** Receives the status of each `TrackedImage` below it. The listener must keep its identity. */
export const ImageStatusContext = createContext<
  ((imageId: string, status: ImageStatus) => void) | null
>(null);

/** A decorative image that an export can wait for. */
export function TrackedImage(imageProps: ImageProps): ReactElement {
  const imageId = useId();
  const reportStatus = useContext(ImageStatusContext);

  useLayoutEffect(() => {
    reportStatus?.(imageId, 'loading');
    return () => reportStatus?.(imageId, 'unmounted');
  }, [reportStatus, imageId, imageProps.source]);

  const listeners = useMemo(
    () =>
      reportStatus && {
        onLoad: () => reportStatus(imageId, 'loaded'),
        onError: () => reportStatus(imageId, 'failed'),
      },
    [reportStatus, imageId],
  );
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      fadeDuration={0}
      {...listeners}
      {...imageProps}
    />
  );
}
