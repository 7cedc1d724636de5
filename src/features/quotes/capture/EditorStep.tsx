import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { QuoteFields } from '@/features/quotes/form/QuoteFields';
import type { QuoteForm } from '@/features/quotes/form/use-quote-form';
import type { SentenceSelection } from '@/logic/quotes/sentence-selection';
import { countCodePoints } from '@/schemas/fields';
import { CaptureFrame } from './CaptureFrame';
import { SentencePicker } from './SentencePicker';

/** A longer title wraps the Save button's label on a small phone. */
const MAX_LABEL_TITLE_LENGTH = 22;

interface EditorStepProps {
  bookTitle: string;
  form: QuoteForm;
  selection: SentenceSelection;
  onToggleSentence(index: number): void;
  onOpenCamera(): void;
  onSave(): void;
}

/** The quote's fields, under the recognised sentences when there are any. */
export function EditorStep({
  bookTitle,
  form,
  selection,
  onToggleSentence,
  onOpenCamera,
  onSave,
}: EditorStepProps): ReactElement {
  const hasSentences = selection.paragraphs.length > 0;
  const cameraLabel = hasSentences ? 'Retake' : 'Use the camera';
  const saveLabel =
    countCodePoints(bookTitle) <= MAX_LABEL_TITLE_LENGTH ? `Save to ${bookTitle}` : 'Save quote';

  return (
    <CaptureFrame
      trailing={<IconButton icon={Camera} label={cameraLabel} onPress={onOpenCamera} />}
      footer={<Button label={saveLabel} onPress={onSave} />}
    >
      {hasSentences && <SentencePicker selection={selection} onToggleSentence={onToggleSentence} />}
      <QuoteFields form={form} isCompact={hasSentences} shouldAutoFocus={!hasSentences} />
      {hasSentences && (
        <AppText variant="small" tone="muted" isCentered style={styles.privacyNote}>
          The photo is read on your phone and isn’t kept.
        </AppText>
      )}
    </CaptureFrame>
  );
}

const styles = StyleSheet.create({
  privacyNote: { marginTop: 'auto' },
});
