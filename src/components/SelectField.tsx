import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { AppText } from './AppText';
import { useFieldBoxStyle } from './field-styles';
import { FieldLabel } from './FieldLabel';
import { PressableArea } from './PressableArea';

interface SelectFieldProps {
  label: string;
  value: string;
  onPress(): void;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A field that shows `value` and opens a picker when pressed. */
export function SelectField({
  label,
  value,
  onPress,
  containerStyle,
}: SelectFieldProps): ReactElement {
  const theme = useTheme();
  const boxStyle = useFieldBoxStyle();
  return (
    <View style={[styles.container, containerStyle]}>
      <FieldLabel label={label} />
      <PressableArea
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        style={[boxStyle, styles.box]}
      >
        <AppText numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
        <ChevronDown size={18} color={theme.mutedTextColor} />
      </PressableArea>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { flex: 1, fontSize: 16 },
});
