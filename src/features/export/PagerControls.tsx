import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { GUTTER, SPACING } from '@/theme/metrics';
import { formatPagePosition } from './export-messages';

interface PagerControlsProps {
  pageIndex: number;
  pageCount: number;
  onSelect(pageIndex: number): void;
}

export function PagerControls({
  pageIndex,
  pageCount,
  onSelect,
}: PagerControlsProps): ReactElement {
  function selectPage(targetIndex: number): void {
    onSelect(targetIndex);
    AccessibilityInfo.announceForAccessibility(formatPagePosition(targetIndex, pageCount));
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={() => selectPage(pageIndex - 1)}
      />
      <AppText variant="caption" tone="muted" isCentered style={styles.position}>
        {formatPagePosition(pageIndex, pageCount)}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label="Next page"
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => selectPage(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
  },
  position: { minWidth: 132, flexShrink: 1 },
});
