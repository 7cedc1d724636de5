import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { AppTextInput } from './AppTextInput';
import { useFieldBoxStyle } from './field-styles';
import { IconButton } from './IconButton';

interface FilterFieldProps {
  /** The placeholder, and the field's name for screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function FilterField({ label, value, onChangeText }: FilterFieldProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused });
  return (
    <View style={[boxStyle, styles.box]}>
      <Search size={18} color={theme.mutedTextColor} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear" variant="plain" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: 0 },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
});
