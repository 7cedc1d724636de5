import { useMemo } from 'react';
import { listQuoteEntries, type QuoteEntry } from '@/logic/quotes/quote-list';
import { useIsLogLoaded, useTable } from '@/state/library-hooks';

/** Returns the quotes of `bookId`, or all quotes, newest first; null until they are loaded. */
export function useQuoteEntries(bookId: string | undefined): readonly QuoteEntry[] | null {
  const isLogLoaded = useIsLogLoaded();
  const quotes = useTable('quotes');
  const books = useTable('books');
  return useMemo(
    () => (isLogLoaded ? listQuoteEntries(quotes, books, bookId) : null),
    [isLogLoaded, quotes, books, bookId],
  );
}
