import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { ThemeBackground } from '@/components/bookcase/ThemeBackground';
import { IconButton } from '@/components/IconButton';
import { useBottomPadding } from '@/components/use-bottom-padding';
import { useContentWidth } from '@/components/use-content-width';
import { ROW_HEIGHT } from '@/logic/layout/row-layout';
import { usePreviewBooks } from '@/state/use-preview-books';
import { CONTENT_COLUMN, GUTTER, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, ThemeContext } from '@/theme/theme-context';
import { THEMES } from '@/theme/themes';

const HERO_THEME = THEMES['dark-academia'];
const MIN_HERO_HEIGHT = 126;
const MAX_HERO_HEIGHT = 480;
/** The space above and below the shelf; it keeps the ornament clear of the Close button. */
const HERO_VERTICAL_PADDING = 32;
const HERO_CLIP = {
  overflow: 'hidden',
  borderBottomLeftRadius: RADIUS.sheet,
  borderBottomRightRadius: RADIUS.sheet,
} as const;
/** The minimum width of the hero's shelf, before its scale. */
const MIN_SHELF_WIDTH = 360;
/** Multiplied by the font scale, the shortest window in which the footer does not scroll. */
const MIN_FIXED_FOOTER_WINDOW_HEIGHT = 520;

interface PaywallFrameProps {
  /** The expected height of `children` and `footer` at the default font scale. */
  contentHeight: number;
  footer: ReactNode;
  children: ReactNode;
  onClose(): void;
}

/** Shows the reader's books on a Plus theme, in the height that `contentHeight` leaves. */
export function PaywallFrame({
  contentHeight,
  footer,
  children,
  onClose,
}: PaywallFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const contentWidth = useContentWidth();
  const paddingBottom = useBottomPadding();
  const books = usePreviewBooks();
  const freeHeight = window.height - insets.top - paddingBottom - contentHeight;
  const heroHeight = clamp(freeHeight, MIN_HERO_HEIGHT, MAX_HERO_HEIGHT);
  const rowHeight = heroHeight - HERO_VERTICAL_PADDING;
  const scale = Math.min(rowHeight / ROW_HEIGHT, contentWidth / MIN_SHELF_WIDTH);
  const isFooterFixed = window.height >= MIN_FIXED_FOOTER_WINDOW_HEIGHT * window.fontScale;
  const footerView = <View style={[styles.footer, { paddingBottom }]}>{footer}</View>;

  return (
    <View onAccessibilityEscape={onClose} style={[styles.screen, { paddingTop: insets.top }]}>
      {/* The wall does not scroll, so the status bar always has a dark background. */}
      <View style={[styles.wall, { height: insets.top + heroHeight }]}>
        <ThemeContext value={HERO_THEME}>
          <ThemeBackground />
        </ThemeContext>
      </View>
      <View style={[styles.close, { top: insets.top + SPACING.sm, right: insets.right + GUTTER }]}>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      <ScrollView bounces={false} overScrollMode="never">
        <View style={[styles.hero, { height: heroHeight }]}>
          <ThemeContext value={HERO_THEME}>
            <ShelfRow books={books} shelfWidth={contentWidth / scale} scale={scale} hasOrnament />
          </ThemeContext>
        </View>
        <View style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}>
          <View style={styles.content}>{children}</View>
          {!isFooterFixed && footerView}
        </View>
      </ScrollView>
      {isFooterFixed && footerView}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.screenColor },
  wall: { ...HERO_CLIP, position: 'absolute', top: 0, width: '100%' },
  close: { position: 'absolute', zIndex: 1 },
  hero: {
    ...HERO_CLIP,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm,
  },
  body: { backgroundColor: theme.screenColor },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
}));
