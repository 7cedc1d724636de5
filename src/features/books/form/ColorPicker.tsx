import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { FieldError } from '@/components/FieldError';
import { FieldLabel } from '@/components/FieldLabel';
import { PressableArea } from '@/components/PressableArea';
import { TextField } from '@/components/TextField';
import { useFocusInvalidField } from '@/components/use-focus-invalid-field';
import { applyOpacity } from '@/logic/color';
import { SPINE_PALETTE } from '@/logic/spine/palette';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';
import { FONTS } from '@/theme/typography';

const HEX_FIELD_WIDTH = 96;

interface ColorPickerProps {
  spineColor: string;
  hexText: string;
  error: string | undefined;
  submitCount: number;
  onChangeHexText(hexText: string): void;
}

export function ColorPicker({
  spineColor,
  hexText,
  error,
  submitCount,
  onChangeHexText,
}: ColorPickerProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [columnCount, setColumnCount] = useState(8);
  const hexRef = useRef<TextInput>(null);
  useFocusInvalidField(submitCount, [[hexRef, error]]);

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <FieldLabel label="Spine colour" />
        <TextField
          ref={hexRef}
          label="Hex colour"
          isLabelHidden
          value={hexText}
          onChangeText={onChangeHexText}
          hasError={error !== undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          enterKeyHint="done"
          containerStyle={{ width: HEX_FIELD_WIDTH * Math.max(1, fontScale) }}
          style={styles.hexInput}
        />
      </View>
      <FieldError message={error} />
      <View
        role="radiogroup"
        aria-label="Spine colour"
        onLayout={(event) =>
          setColumnCount(event.nativeEvent.layout.width >= 8 * MIN_TOUCH_SIZE ? 8 : 6)
        }
        style={styles.swatches}
      >
        {SPINE_PALETTE.map(({ name, color }) => (
          <PressableArea
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={color === spineColor}
            onPress={() => onChangeHexText(color)}
            style={[styles.cell, { width: `${99.9 / columnCount}%` }]}
          >
            <View style={[styles.ring, color === spineColor && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </PressableArea>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  picker: { gap: SPACING.xs, marginTop: -SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  hexInput: {
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: FONTS.mono,
    fontSize: 14,
    textAlign: 'center',
  },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  cell: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: theme.surfaceColor },
  selectedRing: { borderColor: theme.accentColor },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: applyOpacity(theme.textColor, 0.16),
  },
}));
