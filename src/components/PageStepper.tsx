import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { parseWholeNumber } from '@/logic/text';
import { SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const FIELD_WIDTH = 144;
/** The digits are already large; a larger multiplier would not fit four of them on a phone. */
const MAX_FONT_SCALE = 1.25;

interface PageStepperProps {
  label: string;
  /** The value as typed. */
  text: string;
  minPage: number;
  maxPage: number;
  /** Shown under the field while there is no `error`. */
  note: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** A large page-number field between a minus and a plus button. */
export function PageStepper({
  label,
  text,
  minPage,
  maxPage,
  note,
  error,
  onChangeText,
  onSubmit,
}: PageStepperProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const page = parseWholeNumber(text) ?? minPage;

  function stepPage(step: number): void {
    onChangeText(String(clamp(page + step, minPage, maxPage)));
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label="One page fewer"
          isDisabled={page <= minPage}
          onPress={() => stepPage(-1)}
        />
        <TextField
          label={label}
          isLabelHidden
          value={text}
          hasError={error !== undefined}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          containerStyle={{ width: FIELD_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          label="One page more"
          isDisabled={page >= maxPage}
          onPress={() => stepPage(1)}
        />
      </View>
      {error === undefined ? (
        <AppText variant="small" tone="muted" isCentered>
          {note}
        </AppText>
      ) : (
        <FieldError message={error} isCentered />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: SPACING.md, paddingTop: SPACING.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  input: { minHeight: 72, fontFamily: FONTS.display, fontSize: 40, textAlign: 'center' },
});
