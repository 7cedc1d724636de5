import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useAnnouncement } from '@/components/use-announcement';
import { applyOpacity } from '@/logic/color';
import { SPACING } from '@/theme/metrics';
import { BLACK, WHITE } from '@/theme/themes';

const STATUS_TEXT = 'Reading the page…';

/** Covers the camera image while the photo's text is recognised. */
export function RecognitionOverlay(): ReactElement {
  useAnnouncement(STATUS_TEXT);

  return (
    <View style={styles.overlay}>
      <Card style={styles.card}>
        <ActivityIndicator size="large" color={WHITE} />
        <AppText role="status" variant="bodyMedium" isCentered>
          {STATUS_TEXT}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: applyOpacity(BLACK, 0.5),
  },
  card: { gap: SPACING.md, padding: SPACING.xl },
});
