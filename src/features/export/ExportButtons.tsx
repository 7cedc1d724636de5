import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ProgressMeter } from '@/components/ProgressMeter';
import { SPACING } from '@/theme/metrics';
import type { ExportActions } from './use-export-actions';

interface ExportButtonsProps {
  actions: ExportActions;
  pageCount: number;
}

/** Save and Share, or the progress while several images are being saved. */
export function ExportButtons({ actions, pageCount }: ExportButtonsProps): ReactElement {
  const { progress, startSave, startShare, stopSave } = actions;

  if (progress?.kind === 'save' && progress.totalCount > 1) {
    const { savedCount, totalCount } = progress;
    return (
      <View style={styles.progressRow}>
        <View style={styles.progress}>
          <AppText variant="bodyMedium" aria-live="polite">
            {`Saving image ${savedCount + 1} of ${totalCount}`}
          </AppText>
          <ProgressMeter label="Images saved" fraction={savedCount / totalCount} />
        </View>
        <Button label="Stop" variant="secondary" onPress={stopSave} />
      </View>
    );
  }

  const isDisabled = progress !== null || pageCount === 0;
  return (
    <ButtonRow>
      <Button
        label={pageCount > 1 ? 'Save images' : 'Save image'}
        icon={Download}
        variant="secondary"
        isBusy={progress?.kind === 'save'}
        isDisabled={isDisabled}
        onPress={startSave}
        style={styles.saveButton}
      />
      <Button
        label="Share"
        icon={Share}
        isBusy={progress?.kind === 'share'}
        isDisabled={isDisabled}
        onPress={startShare}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  // Keeps both buttons in one row on a 320-point screen.
  saveButton: { paddingHorizontal: SPACING.sm },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm },
});
