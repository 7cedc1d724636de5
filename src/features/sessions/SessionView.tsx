import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { ThemeBackground } from '@/components/bookcase/ThemeBackground';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useContentWidth } from '@/components/use-content-width';
import { formatCount, formatInteger } from '@/logic/format';
import { ROW_HEIGHT } from '@/logic/layout/row-layout';
import { getStartPage, type OpenSession } from '@/logic/sessions/open-session';
import { useLibraryStore } from '@/state/app-context';
import { discardSession } from '@/state/session-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useRunAction } from '@/state/use-run-action';
import { GUTTER, SPACING } from '@/theme/metrics';
import { LargeTimerText } from './TimerText';
import { useEndSession } from './use-end-session';
import { useTimerControl } from './use-timer-control';

const SHELF_WIDTH = 212;
/** The height of the book and its shelf, as a fraction of the window's height. Large text reduces it. */
const SHELF_HEIGHT_FRACTION = 0.29;

function describeStartPage(startPage: number, pageCount: number): string {
  if (startPage === 0) return `From the beginning · ${formatCount(pageCount, 'page')}`;
  return `From page ${formatInteger(startPage)} of ${formatInteger(pageCount)}`;
}

export function SessionView({ openSession }: { openSession: OpenSession }): ReactElement {
  const { session, book } = openSession;
  const navigation = useNavigation();
  const store = useLibraryStore();
  const { askConfirmation } = useDialogs();
  const runAction = useRunAction();
  const endSession = useEndSession();
  const { statusLabel, buttonLabel, buttonIcon, toggleTimer } = useTimerControl(session);
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const shelfScale = Math.min(
    (height * SHELF_HEIGHT_FRACTION) / ROW_HEIGHT / Math.max(1, fontScale),
    (useContentWidth() - 2 * GUTTER) / SHELF_WIDTH,
  );

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Discard this session?',
      message: 'Its minutes won’t be saved, and your page stays as it is.',
      confirmLabel: 'Discard session',
      cancelLabel: 'Keep session',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => discardSession(store));
  }

  const footer = (
    <>
      <ButtonRow>
        <Button label={buttonLabel} icon={buttonIcon} variant="secondary" onPress={toggleTimer} />
        <Button label="End" icon={Check} onPress={endSession} />
      </ButtonRow>
      <Button label="Discard" variant="quiet" onPress={confirmAndDiscard} style={styles.discard} />
    </>
  );

  return (
    <ScreenFrame
      background={<ThemeBackground />}
      leading={<IconButton icon={ChevronDown} label="Minimise" onPress={navigation.goBack} />}
      footer={footer}
    >
      <View style={[styles.content, isLandscape && styles.columns]}>
        <View style={[styles.group, isLandscape && styles.bookColumn]}>
          <ShelfRow
            books={[book]}
            shelfWidth={SHELF_WIDTH}
            scale={shelfScale}
            hasOrnament
            isCentered
          />
          <AppText role="heading" variant="title" isCentered numberOfLines={2} style={styles.title}>
            {book.title}
          </AppText>
          <AppText tone="muted" isCentered>
            {describeStartPage(getStartPage(openSession), book.pageCount)}
          </AppText>
        </View>
        <View style={styles.group}>
          <LargeTimerText session={session} />
          <AppText variant="caption" tone="muted">
            {statusLabel}
          </AppText>
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-evenly' },
  group: { alignItems: 'center' },
  columns: { flexDirection: 'row', alignItems: 'center' },
  bookColumn: { flexShrink: 1 },
  title: { maxWidth: '100%', marginTop: SPACING.lg },
  discard: { alignSelf: 'center' },
});
