import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PressableArea } from '@/components/PressableArea';
import { applyOpacity } from '@/logic/color';
import type { OpenSession } from '@/logic/sessions/open-session';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { BLACK } from '@/theme/themes';
import { useOpenSession } from './session-hooks';
import { SmallTimerText } from './TimerText';
import { useTimerControl } from './use-timer-control';

function OpenSessionBar({ session, book }: OpenSession): ReactElement {
  const navigation = useNavigation();
  const theme = useTheme();
  const { statusLabel, buttonLabel, buttonIcon, toggleTimer } = useTimerControl(session);

  return (
    <Card style={styles.bar}>
      <PressableArea
        aria-label={`View session: ${book.title}, ${statusLabel.toLowerCase()}`}
        onPress={() => navigation.navigate('Session')}
        style={styles.summary}
      >
        <BookOpen size={20} color={theme.textColor} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {book.title}
          </AppText>
          <AppText variant="small" tone="muted">
            {statusLabel} · <SmallTimerText session={session} />
          </AppText>
        </View>
      </PressableArea>
      <IconButton
        icon={buttonIcon}
        label={`${buttonLabel} session`}
        variant="accent"
        onPress={toggleTimer}
      />
    </Card>
  );
}

/** Links the Shelf screen to the open session, if there is one. */
export function SessionBar(): ReactElement | undefined {
  const openSession = useOpenSession();
  return openSession && <OpenSessionBar {...openSession} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: 10,
    boxShadow: `0 6px 18px ${applyOpacity(BLACK, 0.18)}`,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
