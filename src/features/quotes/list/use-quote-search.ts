import { useMemo } from 'react';
import { createQuoteSearchIndex, searchQuotes, type QuoteEntry } from '@/logic/quotes/quote-list';

/** Returns the entries that match `query`. The index is not built until there is a query. */
export function useQuoteSearch(
  entries: readonly QuoteEntry[],
  query: string,
): readonly QuoteEntry[] {
  const hasQuery = query.trim() !== '';
  const searchIndex = useMemo(
    () => (hasQuery ? createQuoteSearchIndex(entries) : null),
    [hasQuery, entries],
  );
  return useMemo(
    () => (searchIndex === null ? entries : searchQuotes(searchIndex, query)),
    [entries, searchIndex, query],
  );
}
