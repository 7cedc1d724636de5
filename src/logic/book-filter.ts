import type { Book } from '@/schemas/book';
import { getReadingStatus, type ReadingStatus } from './book-progress';
import { sortByKey, type SortKey } from './sorting/sort-by-key';
import { getTitleKey, normalizeWords } from './sorting/text-keys';
import { includesEveryWord } from './text';

export interface BookFilter {
  query: string;
  status: ReadingStatus | 'all';
}

export const EMPTY_BOOK_FILTER: BookFilter = { query: '', status: 'all' };

export interface IndexedBook {
  book: Book;
  searchText: string;
  sortKey: SortKey;
}

/** Records are immutable, so a change to one book normalises the text of that book only. */
const indexedBookCache = new WeakMap<Book, IndexedBook>();

function indexBook(book: Book): IndexedBook {
  const indexedBook = indexedBookCache.get(book) ?? {
    book,
    searchText: normalizeWords(`${book.title} ${book.author}`),
    sortKey: [getTitleKey(book.title)],
  };
  indexedBookCache.set(book, indexedBook);
  return indexedBook;
}

/** Sorts `books` by title and normalises their text, so that filtering repeats neither. */
export function createBookIndex(books: readonly Book[]): IndexedBook[] {
  return sortByKey(books.map(indexBook), ({ sortKey }) => sortKey);
}

function createQueryPredicate(query: string): (indexedBook: IndexedBook) => boolean {
  const normalizedQuery = normalizeWords(query);
  // Normalising removes punctuation, so a query of nothing else is matched as it was typed.
  if (normalizedQuery === '') return ({ book }) => book.title.includes(query.trim());
  const words = normalizedQuery.split(' ');
  return ({ searchText }) => includesEveryWord(searchText, words);
}

/** Returns the books with `status` whose title and author contain every word of `query`. */
export function filterBooks(index: readonly IndexedBook[], { query, status }: BookFilter): Book[] {
  return index
    .filter(createQueryPredicate(query))
    .map(({ book }) => book)
    .filter((book) => status === 'all' || getReadingStatus(book) === status);
}

export function isFilterActive({ query, status }: BookFilter): boolean {
  return query.trim() !== '' || status !== 'all';
}
