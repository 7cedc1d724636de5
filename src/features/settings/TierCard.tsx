import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressMeter } from '@/components/ProgressMeter';
import { UNCONFIRMED_MESSAGE, type EntitlementStatus } from '@/logic/entitlement';
import { describeBookUsage, FREE_BOOK_LIMIT } from '@/logic/tier-limits';
import { useLibraryState } from '@/state/app-context';
import { RADIUS, SPACING } from '@/theme/metrics';
import appIcon from '../../../assets/icon/app-icon-small.png';

/** Multiplied by the font scale, the narrowest window that fits Upgrade beside the text. */
const MIN_ROW_LAYOUT_WIDTH = 350;

function describeTier(status: EntitlementStatus, bookCount: number): string {
  if (status === 'entitled') return 'Every feature is unlocked';
  return status === 'unconfirmed' ? UNCONFIRMED_MESSAGE : describeBookUsage('free', bookCount);
}

export function TierCard({ onUpgrade }: { onUpgrade(): void }): ReactElement {
  const status = useLibraryState((state) => state.entitlementStatus);
  const bookCount = useLibraryState((state) => state.library.books.length);
  const { width, fontScale } = useWindowDimensions();
  const isRowLayout = width >= MIN_ROW_LAYOUT_WIDTH * fontScale;
  const isFree = status === 'none';
  const upgradeButton = isFree && <Button label="Upgrade" isCompact onPress={onUpgrade} />;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Image aria-hidden accessibilityIgnoresInvertColors source={appIcon} style={styles.icon} />
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {isFree ? 'Spinery Free' : 'Spinery Plus'}
          </AppText>
          <AppText variant="small" tone={status === 'unconfirmed' ? 'danger' : 'muted'}>
            {describeTier(status, bookCount)}
          </AppText>
          {isFree && (
            <View style={styles.meter}>
              <ProgressMeter label="Free books used" fraction={bookCount / FREE_BOOK_LIMIT} />
            </View>
          )}
        </View>
        {isRowLayout && upgradeButton}
      </View>
      {!isRowLayout && upgradeButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { width: 52, height: 52, borderRadius: RADIUS.field },
  text: { flex: 1 },
  meter: { marginTop: 6 },
});
