import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FieldError } from '@/components/FieldError';
import { TextField } from '@/components/TextField';
import { useFocusInvalidField } from '@/components/use-focus-invalid-field';
import { useIsHeightConstrained } from '@/components/use-keyboard';
import { describeQuoteLength } from '@/logic/quotes/quote-form';
import { FIELD_HEIGHT, SPACING } from '@/theme/metrics';
import type { QuoteForm } from './use-quote-form';

interface QuoteFieldsProps {
  form: QuoteForm;
  /** Starts the text field at four lines instead of seven. */
  isCompact?: boolean;
  shouldAutoFocus?: boolean;
}

export function QuoteFields({
  form: { draft, errors, submitCount, changeDraft },
  isCompact = false,
  shouldAutoFocus = false,
}: QuoteFieldsProps): ReactElement {
  const textRef = useRef<TextInput>(null);
  const pageRef = useRef<TextInput>(null);
  const isHeightConstrained = useIsHeightConstrained();
  useFocusInvalidField(submitCount, [
    [textRef, errors.text],
    [pageRef, errors.page],
  ]);

  return (
    <>
      <TextField
        ref={textRef}
        label="Quote"
        isLabelHidden={isHeightConstrained}
        labelNote={describeQuoteLength(draft.text)}
        placeholder="The words you want to keep"
        value={draft.text}
        error={errors.text}
        onChangeText={(text) => changeDraft({ text })}
        multiline
        autoFocus={shouldAutoFocus}
        style={[
          styles.text,
          isCompact && styles.compactText,
          isHeightConstrained && styles.singleLineText,
        ]}
      />
      <View style={styles.pageRow}>
        <TextField
          ref={pageRef}
          label="Page (optional)"
          value={draft.pageText}
          hasError={errors.page !== undefined}
          onChangeText={(pageText) => changeDraft({ pageText })}
          inputMode="numeric"
          enterKeyHint="done"
          containerStyle={styles.page}
        />
        <View style={styles.pageError}>
          <FieldError message={errors.page} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Longer text scrolls inside the field, which keeps the caret above the keyboard.
  text: { minHeight: 180, maxHeight: 180 },
  compactText: { minHeight: 114 },
  singleLineText: { minHeight: FIELD_HEIGHT, maxHeight: FIELD_HEIGHT },
  pageRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  page: { width: 132 },
  // Beside the field, because the keyboard and the footer cover what is under it.
  pageError: { flex: 1, minHeight: FIELD_HEIGHT, justifyContent: 'center' },
});
