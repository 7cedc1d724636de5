import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationBar } from '@/components/NavigationBar';
import { useBottomPadding } from '@/components/use-bottom-padding';
import type { Book } from '@/schemas/book';
import { CONTENT_COLUMN, GUTTER, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';
import { BookHero } from './BookHero';

/** The bar gets a background once the content has scrolled this far beneath it. */
const OPAQUE_BAR_OFFSET = 24;

interface BookDetailFrameProps {
  book: Book;
  barButtons: ReactNode;
  children: ReactNode;
}

export function BookDetailFrame({
  book,
  barButtons,
  children,
}: BookDetailFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={styles.screen}>
      <View
        style={[
          styles.bar,
          sideInsets,
          { paddingTop: insets.top },
          isBarOpaque && styles.opaqueBar,
        ]}
      >
        <NavigationBar trailing={barButtons} />
      </View>
      <ScrollView
        bounces={false}
        contentContainerStyle={sideInsets}
        scrollEventThrottle={32}
        onScroll={(event) => setIsBarOpaque(event.nativeEvent.contentOffset.y > OPAQUE_BAR_OFFSET)}
      >
        <BookHero book={book} />
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.screenColor },
  bar: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  opaqueBar: {
    borderBottomWidth: 1,
    borderColor: theme.borderColor,
    backgroundColor: theme.screenColor,
  },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, padding: GUTTER },
}));
