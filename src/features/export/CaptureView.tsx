import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { ImageStatusContext, type ImageStatus } from '@/components/bookcase/TrackedImage';
import type { ExportPage } from '@/logic/layout/export-layout';
import { createThemedStyles } from '@/theme/theme-context';
import { ExportImage } from './ExportImage';

const READY_TIMEOUT_MS = 15_000;

/** Both callbacks must keep their identity. */
export interface CaptureViewProps {
  page: ExportPage;
  /** Called when `view` is laid out and every image in it has loaded. */
  onReady(view: View): void;
  onError(error: Error): void;
}

/** Draws `page` at one device pixel per pixel of the file. An opaque sibling must cover it. */
export function CaptureView({ page, onReady, onError }: CaptureViewProps): ReactElement {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [statusesByImageId, setStatusesByImageId] = useState<Record<string, ImageStatus>>({});
  const recordStatus = useCallback((imageId: string, status: ImageStatus) => {
    setStatusesByImageId((previous) => ({ ...previous, [imageId]: status }));
  }, []);

  const statuses = Object.values(statusesByImageId);
  const hasFailed = statuses.includes('failed');
  const isReady = isLaidOut && !statuses.includes('loading');

  useEffect(() => {
    if (hasFailed) onError(new Error('a theme image failed to load'));
    else if (isReady && viewRef.current !== null) onReady(viewRef.current);
  }, [hasFailed, isReady, onReady, onError]);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => onError(new Error(`capture view was not ready after ${READY_TIMEOUT_MS} ms`)),
      READY_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [onError]);

  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        testID="capture-view"
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={styles.view}
      >
        <ImageStatusContext value={recordStatus}>
          <ExportImage page={page} pointsPerPixel={1 / PixelRatio.get()} />
        </ImageStatusContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // The view can be larger than the screen. A capture ignores the clipping of its ancestors.
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  view: { position: 'absolute', left: 0, top: 0, backgroundColor: theme.backgroundColor },
}));
