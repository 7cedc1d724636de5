import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState, type ReactElement } from 'react';
import { useQuoteForm } from '@/features/quotes/form/use-quote-form';
import type { Paragraph } from '@/logic/quotes/sentence-selection';
import type { Book } from '@/schemas/book';
import type { TextScript } from '@/services/camera';
import { useLibraryStore } from '@/state/app-context';
import { createId } from '@/state/create-id';
import type { Choice } from '@/state/interface-store';
import { addQuote } from '@/state/quote-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useShowToast } from '@/state/use-show-toast';
import { CameraStep } from './CameraStep';
import { EditorStep } from './EditorStep';
import { useSentenceSelection } from './use-sentence-selection';

/** What the next photo's sentences do to the text that the form already holds. */
type PhotoMode = 'append' | 'replace';

type CaptureStep = { name: 'camera'; photoMode: PhotoMode } | { name: 'editor' };

const PHOTO_MODE_CHOICE: Choice<PhotoMode> = {
  title: 'Take a photo',
  options: [
    {
      value: 'append',
      label: 'Add to this quote',
      description: 'For a quote that runs over the page',
      icon: ListPlus,
    },
    {
      value: 'replace',
      label: 'Start again',
      description: 'Replaces the text you have',
      icon: RotateCcw,
    },
  ],
};

export function QuoteCaptureFlow({ book }: { book: Book }): ReactElement {
  const navigation = useNavigation();
  const store = useLibraryStore();
  const { askChoice, askToDiscardChanges } = useDialogs();
  const showToast = useShowToast();
  const form = useQuoteForm({ book });
  const { selection, loadPage, requestToggle } = useSentenceSelection(form);
  const [quoteId] = useState(createId);
  const [step, setStep] = useState<CaptureStep>({ name: 'camera', photoMode: 'replace' });
  const [script, setScript] = useState<TextScript>('latin');
  const [isSaved, setIsSaved] = useState(false);
  const shouldLeave = useIsFocused() && isSaved;

  usePreventRemove(form.isChanged && !isSaved, async ({ data }) => {
    if (step.name === 'camera') setStep({ name: 'editor' });
    else if (await askToDiscardChanges()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!shouldLeave) return;
    navigation.goBack();
    showToast({ message: 'Quote saved' });
  }, [shouldLeave, navigation, showToast]);

  async function openCamera(): Promise<void> {
    const photoMode =
      form.draft.text.trim() === '' ? 'replace' : await askChoice(PHOTO_MODE_CHOICE);
    if (photoMode !== null) setStep({ name: 'camera', photoMode });
  }

  function showPage(paragraphs: Paragraph[], photoMode: PhotoMode): void {
    loadPage(paragraphs, photoMode === 'append' ? form.draft.text : '');
    setStep({ name: 'editor' });
  }

  async function saveQuote(): Promise<void> {
    const ids = { id: quoteId, bookId: book.id };
    setIsSaved(await form.submitDraft((content) => addQuote(store, { ...ids, ...content })));
  }

  return step.name === 'camera' ? (
    <CameraStep
      script={script}
      onChangeScript={setScript}
      onRecognize={(paragraphs) => showPage(paragraphs, step.photoMode)}
      onTypeInstead={() => setStep({ name: 'editor' })}
    />
  ) : (
    <EditorStep
      bookTitle={book.title}
      form={form}
      selection={selection}
      onToggleSentence={requestToggle}
      onOpenCamera={openCamera}
      onSave={saveQuote}
    />
  );
}
