import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';

/** Clears the status bar and the home bar without the safe-area provider, which may have failed. */
const VERTICAL_PADDING = 64;

/** A full page that needs neither the navigator nor any provider. */
export function FailurePage({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  page: { backgroundColor: theme.screenColor },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: VERTICAL_PADDING,
  },
}));
