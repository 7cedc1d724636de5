import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/use-announcement';
import { applyOpacity } from '@/logic/color';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme-context';
import { OUTCOME_MESSAGES, type BillingOutcome } from './paywall-text';

const OUTCOME_ICONS: Partial<Record<BillingOutcome, LucideIcon>> = {
  pending: Hourglass,
  'not-entitled': Info,
  unavailable: WifiOff,
};

/** Shows the message of `outcome`, if it has one, and announces it to screen readers. */
export function OutcomeNotice({ outcome }: { outcome: BillingOutcome }): ReactElement | null {
  const styles = useStyles();
  const { accentColor } = useTheme();
  const message = OUTCOME_MESSAGES[outcome];
  const Icon = OUTCOME_ICONS[outcome] ?? CircleAlert;

  useAnnouncement(message);

  if (message === null) return null;
  return (
    <View style={styles.notice}>
      <Icon size={18} color={accentColor} />
      <AppText role="alert" variant="bodyMedium" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: applyOpacity(theme.accentColor, 0.12),
  },
  message: { flex: 1 },
}));
