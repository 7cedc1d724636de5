import { useContext, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { useFieldBoxStyle } from './field-styles';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { FocusedFieldContext } from './FormScrollView';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  labelNote?: string | undefined;
  error?: string | undefined;
  /** Marks the field as invalid when the caller shows the message elsewhere. */
  hasError?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  labelNote,
  error,
  hasError = error !== undefined,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const containerRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError });

  return (
    <View ref={containerRef} collapsable={false} style={[styles.container, containerStyle]}>
      {!isLabelHidden && <FieldLabel label={label} note={labelNote} />}
      <AppTextInput
        aria-label={label}
        {...inputProps}
        style={[boxStyle, style]}
        onFocus={(event) => {
          setIsFocused(true);
          setFocusedField(containerRef.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setFocusedField(null);
          onBlur?.(event);
        }}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
});
