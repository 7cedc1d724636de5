import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { TextField } from '@/components/TextField';
import { describeQuoteLength } from '@/logic/quotes/quote-form';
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
        value={draft.text}
        error={errors.text}
        onChangeText={(text) => changeDraft({ text })}
        multiline
        autoFocus={shouldAutoFocus}
        style={[styles.text, isCompact && styles.compactText]}
      />
      <TextField
        ref={pageRef}
        label="Page (optional)"
        value={draft.pageText}
        error={errors.page}
        onChangeText={(pageText) => changeDraft({ pageText })}
        inputMode="numeric"
        enterKeyHint="done"
        style={styles.page}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Longer text scrolls inside the field, which keeps the caret above the keyboard.
  text: { minHeight: 180, maxHeight: 180 },
  compactText: { minHeight: 114 },
  page: { width: 132 },
});
