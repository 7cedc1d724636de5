import { includesEveryWord, normalizeForSearch } from '@/logic/text';
import type { Book } from '@/schemas/book';
import type { Quote } from '@/schemas/quote';

export interface QuoteEntry {
  quote: Quote;
  /** Undefined after the books table has been reset. */
  book: Book | undefined;
}

export type QuoteSearchIndex = readonly { entry: QuoteEntry; searchText: string }[];

/** Returns the quotes of `bookId`, or all quotes, newest first. */
export function listQuoteEntries(
  quotes: readonly Quote[],
  books: readonly Book[],
  bookId?: string,
): QuoteEntry[] {
  const booksById = new Map(books.map((book) => [book.id, book]));
  return quotes
    .filter((quote) => bookId === undefined || quote.bookId === bookId)
    .sort((first, second) => first.createdAt - second.createdAt)
    .reverse()
    .map((quote) => ({ quote, book: booksById.get(quote.bookId) }));
}

export function createQuoteSearchIndex(entries: readonly QuoteEntry[]): QuoteSearchIndex {
  return entries.map((entry) => {
    const { quote, book } = entry;
    return {
      entry,
      searchText: normalizeForSearch([quote.text, book?.title, book?.author].join(' ')),
    };
  });
}

/** Returns the entries whose text, title and author together contain every word of `query`. */
export function searchQuotes(searchIndex: QuoteSearchIndex, query: string): QuoteEntry[] {
  const words = normalizeForSearch(query).split(' ');
  return searchIndex
    .filter(({ searchText }) => includesEveryWord(searchText, words))
    .map(({ entry }) => entry);
}
