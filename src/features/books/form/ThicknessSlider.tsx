import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '@/components/FieldLabel';
import { MAX_THICKNESS, MIN_THICKNESS } from '@/schemas/book';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

interface ThicknessSliderProps {
  thickness: number;
  /** True while `thickness` follows the page count. */
  isDerived: boolean;
  onChange(thickness: number): void;
}

export function ThicknessSlider({
  thickness,
  isDerived,
  onChange,
}: ThicknessSliderProps): ReactElement {
  const theme = useTheme();
  return (
    <View>
      <FieldLabel
        label="Thickness"
        note={isDerived ? `${thickness} · from page count` : String(thickness)}
      />
      <Slider
        accessibilityLabel="Thickness"
        minimumValue={MIN_THICKNESS}
        maximumValue={MAX_THICKNESS}
        step={1}
        value={thickness}
        onValueChange={(value) => {
          // The slider can echo a value that was set through its props.
          if (value !== thickness) onChange(value);
        }}
        tapToSeek
        minimumTrackTintColor={theme.accentColor}
        maximumTrackTintColor={theme.borderColor}
        thumbTintColor={theme.accentColor}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
