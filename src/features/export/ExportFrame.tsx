import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useBottomPadding } from '@/components/use-bottom-padding';
import { GUTTER, SPACING, TABLET_BREAKPOINT } from '@/theme/metrics';

interface ExportFrameProps {
  /** Mounted behind the opaque screen. */
  captureView: ReactNode;
  chips: ReactNode;
  buttons: ReactNode;
  /** The preview, which fills the remaining space. */
  children: ReactNode;
}

/** Sets the controls under the preview, or beside it on a phone in landscape. */
export function ExportFrame({
  captureView,
  chips,
  buttons,
  children,
}: ExportFrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const isSideBySide = width > height && height < TABLET_BREAKPOINT;
  return (
    <View style={styles.fill}>
      {captureView}
      <ScreenFrame title="Export" isScrollable={false}>
        <View style={[styles.fill, isSideBySide && styles.row, { paddingBottom }]}>
          <View style={styles.fill}>{children}</View>
          <View style={[styles.controls, isSideBySide && styles.fill]}>
            {chips}
            <View style={styles.buttons}>{buttons}</View>
          </View>
        </View>
      </ScreenFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  controls: { justifyContent: 'center', gap: SPACING.md },
  buttons: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
