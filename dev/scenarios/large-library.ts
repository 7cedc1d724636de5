import { selectBySeed } from '@/logic/hash';
import { suggestSpineColor } from '@/logic/spine/colors';
import { BOOK_HEIGHTS, type Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import { createBook, createLibrary, createQuote, createSession } from './records';
import { SAMPLE_BOOKS } from './sample-books';

const SESSIONS_PER_BOOK = 4;
const SESSION_INTERVAL_MS = 5 * 60 * 60 * 1000;
const ADJECTIVES = [
  'Quiet',
  'Last',
  'Salt',
  'Winter',
  'Unfinished',
  'Borrowed',
  'Northern',
  'Glass',
];
const NOUNS = ['Orchard', 'Map', 'Lighthouse', 'Sea', 'Correspondence', 'Year', 'Garden', 'Road'];
const SUFFIXES = [
  '',
  '',
  '',
  ' of Small Hours',
  ': A Novel',
  ' (The Harbour Cycle, #2)',
  ' and Other Stories',
];
const PAGE_COUNTS = [96, 160, 208, 240, 256, 288, 304, 320, 336, 384, 432, 512, 704];

function createBooks(bookCount: number, seed: string): Book[] {
  const colors: string[] = [];
  return Array.from({ length: bookCount }, (_, index) => {
    const id = `${seed}-${index}`;
    const select = <Option>(options: readonly Option[], field: string): Option =>
      selectBySeed(options, `${id}-${field}`);
    const spineColor = suggestSpineColor(colors, `${id}-color`);
    colors.push(spineColor);
    return createBook({
      id,
      title: `The ${select(ADJECTIVES, 'adjective')} ${select(NOUNS, 'noun')}${select(SUFFIXES, 'suffix')}`,
      author: select(SAMPLE_BOOKS, 'author').author,
      pageCount: select(PAGE_COUNTS, 'pages'),
      height: select(BOOK_HEIGHTS, 'height'),
      spineColor,
      currentPage: 10 * SESSIONS_PER_BOOK,
    });
  });
}

/** One shelf of generated books, each with four sessions and a quote. `seed` varies the books. */
export function createLargeLibrary(now: number, bookCount: number, seed = 'book'): Library {
  const books = createBooks(bookCount, seed);
  const sessions = books.flatMap((book, bookIndex) =>
    Array.from({ length: SESSIONS_PER_BOOK }, (_, index) =>
      createSession({
        id: `${book.id}-session-${index}`,
        bookId: book.id,
        startedAt:
          now - ((bookCount - bookIndex) * SESSIONS_PER_BOOK - index) * SESSION_INTERVAL_MS,
        startPage: index * 10,
        endPage: index * 10 + 10,
      }),
    ),
  );
  const quotes = books.map((book, index) =>
    createQuote({
      id: `${book.id}-quote`,
      bookId: book.id,
      text: `Nobody who had seen ${book.title} spoke of it in quite the same way again.`,
      page: 12,
      createdAt: now - (bookCount - index) * SESSION_INTERVAL_MS,
    }),
  );
  return createLibrary({ books, sessions, quotes });
}
