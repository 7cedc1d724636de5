import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity } from '@/logic/color';
import { formatCount } from '@/logic/format';
import { EXPORT_SIZE } from '@/logic/layout/export-frame';
import type { ExportPage } from '@/logic/layout/export-layout';
import { GUTTER, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';
import { BLACK } from '@/theme/themes';
import { ExportImage } from './ExportImage';

/** The pager clips its content, so the card's shadow needs this space. */
const TOP_PADDING = SPACING.sm;
const BOTTOM_PADDING = SPACING.lg;

interface PreviewPageProps {
  page: ExportPage;
  /** Names the exported books for screen readers. */
  sourceName: string;
  isCurrent: boolean;
  viewport: { width: number; height: number };
}

/** One page as a card, as large as fits in `viewport`. */
export function PreviewPage({
  page,
  sourceName,
  isCurrent,
  viewport,
}: PreviewPageProps): ReactElement {
  const styles = useStyles();
  const { width, height } = viewport;
  const bookCount = page.rows.reduce((count, row) => count + row.books.length, 0);
  const pointsPerPixel = Math.min(
    (width - 2 * GUTTER) / EXPORT_SIZE.width,
    (height - TOP_PADDING - BOTTOM_PADDING) / EXPORT_SIZE.height,
  );
  return (
    <View aria-hidden={!isCurrent} style={[styles.page, { width, height }]}>
      {pointsPerPixel > 0 && (
        <View
          accessible
          role="img"
          aria-label={`Preview of ${formatCount(bookCount, 'book')} from ${sourceName}`}
          style={styles.card}
        >
          <View style={styles.clip}>
            <ExportImage page={page} pointsPerPixel={pointsPerPixel} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: TOP_PADDING,
    paddingBottom: BOTTOM_PADDING,
  },
  card: {
    borderRadius: RADIUS.card,
    boxShadow: `0 0 0 1px ${theme.borderColor}, 0 4px 12px ${applyOpacity(BLACK, 0.14)}`,
  },
  clip: { overflow: 'hidden', borderRadius: RADIUS.card },
}));
