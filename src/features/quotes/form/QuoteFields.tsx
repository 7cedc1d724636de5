import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FieldError } from '@/components/FieldError';
import { TextField } from '@/components/TextField';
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

  // Save is in a fixed footer, so the invalid field can be outside the viewport.
  const focusInvalidField = useEffectEvent(() => {
    if (errors.text !== undefined) textRef.current?.focus();
    else if (errors.page !== undefined) pageRef.current?.focus();
  });
  useEffect(() => {
    if (submitCount > 0) focusInvalidField();
  }, [submitCount]);

  return (
    <>
      <TextField
        ref={textRef}
        label="Quote"
        labelNote={describeQuoteLength(draft.text)}
        placeholder="The words you want to keep"
        value={draft.text}
        error={errors.text}
        onChangeText={(text) => changeDraft({ text })}
        multiline
        autoFocus={shouldAutoFocus}
        style={[styles.text, isCompact && styles.compactText]}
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
  pageRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  page: { width: 132 },
  // Beside the field, because the keyboard and the footer cover what is under it.
  pageError: { flex: 1, minHeight: FIELD_HEIGHT, justifyContent: 'center' },
});
