import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import {
  createQuoteDraft,
  validateQuoteDraft,
  type QuoteContent,
  type QuoteDraft,
  type QuoteFormContext,
  type QuoteFormErrors,
} from '@/logic/quotes/quote-form';
import { useRunAction } from '@/state/use-run-action';

export interface QuoteForm {
  draft: QuoteDraft;
  /** Until the first attempt to save, only text above the length limit has a message. */
  errors: QuoteFormErrors;
  isChanged: boolean;
  /** The number of attempts to save. */
  submitCount: number;
  changeDraft(changes: Partial<QuoteDraft>): void;
  /** Passes a valid draft to `saveContent`, and resolves whether it was saved. */
  submitDraft(saveContent: (content: QuoteContent) => Promise<void>): Promise<boolean>;
  resetSubmitCount(): void;
}

export function useQuoteForm(context: QuoteFormContext): QuoteForm {
  const runAction = useRunAction();
  const [initialDraft] = useState(() => createQuoteDraft(context.quote));
  const [draft, setDraft] = useState(initialDraft);
  const [submitCount, setSubmitCount] = useState(0);
  const { content, errors } = validateQuoteDraft(draft, context);
  const isSubmitted = submitCount > 0;

  return {
    draft,
    errors: {
      text: isSubmitted || draft.text.trim() !== '' ? errors.text : undefined,
      page: isSubmitted ? errors.page : undefined,
    },
    isChanged: !shallow(draft, initialDraft),
    submitCount,
    changeDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    submitDraft: async (saveContent) => {
      setSubmitCount(submitCount + 1);
      return content !== null && runAction(() => saveContent(content));
    },
    resetSubmitCount: () => setSubmitCount(0),
  };
}
