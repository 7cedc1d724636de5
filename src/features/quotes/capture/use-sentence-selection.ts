import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { QuoteForm } from '@/features/quotes/form/use-quote-form';
import {
  composeQuoteText,
  EMPTY_SELECTION,
  hasManualEdits,
  toggleSentence,
  type Paragraph,
  type SentenceSelection,
} from '@/logic/quotes/sentence-selection';
import type { Confirmation } from '@/state/interface-store';
import { useDialogs } from '@/state/use-dialogs';

const REPLACE_CONFIRMATION: Confirmation = {
  title: 'Replace your edits?',
  message: 'Changing the sentences rewrites the quote from the page, without what you typed.',
  confirmLabel: 'Replace',
  cancelLabel: 'Keep my edits',
  isDestructive: true,
};

interface SentenceSelectionController {
  selection: SentenceSelection;
  /** Shows a new page with nothing selected, and sets the form's text to `leadingText`. */
  loadPage(paragraphs: readonly Paragraph[], leadingText: string): void;
  /** Asks first when the change would overwrite typed text. */
  requestToggle(index: number): Promise<void>;
}

/** Holds the recognised page, and writes its selected sentences into `form`. */
export function useSentenceSelection(form: QuoteForm): SentenceSelectionController {
  const { askConfirmation } = useDialogs();
  const [storedSelection, setSelection] = useState(EMPTY_SELECTION);
  // Emptying the text field also clears the selection.
  const selection =
    form.draft.text.trim() === ''
      ? { ...EMPTY_SELECTION, paragraphs: storedSelection.paragraphs }
      : storedSelection;

  function applySelection(nextSelection: SentenceSelection): void {
    setSelection(nextSelection);
    form.changeDraft({ text: composeQuoteText(nextSelection) });
  }

  function loadPage(paragraphs: readonly Paragraph[], leadingText: string): void {
    form.resetSubmitCount();
    applySelection({ leadingText, paragraphs, selectedIndices: [] });
  }

  async function requestToggle(index: number): Promise<void> {
    const isEdited = hasManualEdits(selection, form.draft.text);
    if (isEdited && !(await askConfirmation(REPLACE_CONFIRMATION))) return;
    applySelection(toggleSentence(selection, index));
    AccessibilityInfo.announceForAccessibility(
      selection.selectedIndices.includes(index) ? 'Sentence removed' : 'Sentence added',
    );
  }

  return { selection, loadPage, requestToggle };
}
