import type { QuoteContent } from '@/logic/quotes/quote-form';
import { findRecord, getRecord, removeRecords, replaceRecord } from '@/logic/records';
import { assertPlusFeature } from '@/logic/tier-limits';
import type { Quote } from '@/schemas/quote';
import type { LibraryStore } from './library-store';

/** Does nothing when a quote already has `fields.id`, so a repeated Save adds one quote. */
export function addQuote(store: LibraryStore, fields: Omit<Quote, 'createdAt'>): Promise<void> {
  return store.commit((library, { now, tier }) => {
    if (findRecord(library.quotes, fields.id) !== undefined) return library;
    assertPlusFeature(tier, 'quotes');
    const book = getRecord(library.books, fields.bookId);
    const quote = { ...fields, bookId: book.id, createdAt: now };
    return { ...library, quotes: [...library.quotes, quote] };
  });
}

export function editQuote(
  store: LibraryStore,
  quoteId: string,
  content: QuoteContent,
): Promise<void> {
  return store.commit((library) => ({
    ...library,
    quotes: replaceRecord(library.quotes, { ...getRecord(library.quotes, quoteId), ...content }),
  }));
}

export function deleteQuote(store: LibraryStore, quoteId: string): Promise<void> {
  return store.commit((library) => ({
    ...library,
    quotes: removeRecords(library.quotes, (quote) => quote.id === quoteId),
  }));
}
