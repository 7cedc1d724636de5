import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useSheet } from '@/components/sheet/use-sheet';
import type { Quote } from '@/schemas/quote';
import { useLibraryStore } from '@/state/app-context';
import { useBook } from '@/state/library-hooks';
import { editQuote } from '@/state/quote-actions';
import { useDialogs } from '@/state/use-dialogs';
import { QuoteFields } from './QuoteFields';
import { useQuoteForm } from './use-quote-form';

export function QuoteFormSheet({ quote }: { quote: Quote }): ReactElement {
  const store = useLibraryStore();
  const form = useQuoteForm({ book: useBook(quote.bookId), quote });
  const { askToDiscardChanges } = useDialogs();
  const sheet = useSheet(() => !form.isChanged || askToDiscardChanges());

  async function saveAndClose(): Promise<void> {
    if (await form.submitDraft((content) => editQuote(store, quote.id, content)))
      await sheet.close();
  }

  return (
    <BottomSheet
      controller={sheet}
      title="Edit quote"
      footer={<Button label="Save" onPress={saveAndClose} />}
    >
      <QuoteFields form={form} />
    </BottomSheet>
  );
}
