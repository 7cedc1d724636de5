import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

export interface TextButtonProps {
  label: string;
  onPress(): void;
}

/** A small accent-coloured action that aligns with the text around it. */
export function TextButton({ label, onPress }: TextButtonProps): ReactElement {
  return (
    <PressableArea onPress={() => onPress()} style={styles.button}>
      <AppText variant="label" tone="accent" style={styles.label}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontFamily: FONTS.semibold, fontSize: 14 },
});
