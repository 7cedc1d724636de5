import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  createBookIndex,
  EMPTY_BOOK_FILTER,
  filterBooks,
  isFilterActive,
  type BookFilter,
} from '@/logic/book-filter';
import { formatCount } from '@/logic/format';
import { describeBookUsage } from '@/logic/tier-limits';
import type { Book } from '@/schemas/book';
import { useTable, useTier } from '@/state/library-hooks';

/** Lets a screen reader finish speaking the typed character first. */
const ANNOUNCEMENT_DELAY_MS = 700;

export interface FilteredBooks {
  filter: BookFilter;
  setFilter(filter: BookFilter): void;
  /** The filter that gave `matchingBooks`. It lags behind `filter` so that typing stays responsive. */
  appliedFilter: BookFilter;
  /** Both lists are sorted by title. */
  allBooks: readonly Book[];
  matchingBooks: readonly Book[];
  countText: string;
}

export function useBookFilter(): FilteredBooks {
  const books = useTable('books');
  const tier = useTier();
  const [filter, setFilter] = useState(EMPTY_BOOK_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const index = useMemo(() => createBookIndex(books), [books]);
  const allBooks = useMemo(() => index.map(({ book }) => book), [index]);
  const matchingBooks = useMemo(() => filterBooks(index, appliedFilter), [index, appliedFilter]);
  const countText = isFilterActive(appliedFilter)
    ? `${formatCount(matchingBooks.length, 'book')} found`
    : describeBookUsage(tier, books.length);

  useEffect(() => {
    if (!isFilterActive(appliedFilter)) return;
    const announceCount = (): void => AccessibilityInfo.announceForAccessibility(countText);
    const timeoutId = setTimeout(announceCount, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [appliedFilter, countText]);

  return { filter, setFilter, appliedFilter, allBooks, matchingBooks, countText };
}
