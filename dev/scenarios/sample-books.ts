import type { Book, BookHeight } from '@/schemas/book';
import { createBook } from './records';

type SampleRow = [
  title: string,
  author: string,
  pageCount: number,
  spineColor: string,
  height: BookHeight,
];

const FAVOURITES: SampleRow[] = [
  ['Middlemarch', 'George Eliot', 880, '#27503C', 'tall'],
  ['Persuasion', 'Jane Austen', 272, '#F0BDBF', 'medium'],
  ['Jane Eyre', 'Charlotte Brontë', 532, '#6E2229', 'tall'],
  ['The Waves', 'Virginia Woolf', 256, '#9CC2DE', 'short'],
  ['Dracula', 'Bram Stoker', 418, '#212127', 'medium'],
  ['Moon Harbor', 'Ada Lindqvist', 320, '#1E2F52', 'tall'],
  ['Walden', 'Henry David Thoreau', 352, '#A3B392', 'medium'],
  ['The Great Gatsby', 'F. Scott Fitzgerald', 180, '#E3A23B', 'short'],
  ['Moby-Dick', 'Herman Melville', 720, '#1F6B6B', 'tall'],
  ['Emma', 'Jane Austen', 474, '#F3EBD9', 'medium'],
  ['The Picture of Dorian Gray', 'Oscar Wilde', 352, '#5A2F5C', 'medium'],
  ['Passing', 'Nella Larsen', 160, '#E4735B', 'short'],
  ['Frankenstein', 'Mary Shelley', 280, '#4B5866', 'medium'],
  ['Little Women', 'Louisa May Alcott', 528, '#A8323A', 'tall'],
  ['Anna Karenina', 'Leo Tolstoy', 964, '#1E2F52', 'tall'],
  ['The Secret Garden', 'Frances Hodgson Burnett', 331, '#B5DCC9', 'medium'],
  ['こころ', '夏目漱石', 248, '#F3EBD9', 'short'],
  ['The Odyssey', 'Homer', 541, '#A9502A', 'tall'],
  ['Orlando', 'Virginia Woolf', 288, '#B7A6D9', 'medium'],
  ['Wuthering Heights', 'Emily Brontë', 416, '#666B34', 'medium'],
  ['My Ántonia', 'Willa Cather', 232, '#F0D68A', 'short'],
];

const UP_NEXT: SampleRow[] = [
  ['Don Quixote', 'Miguel de Cervantes', 1023, '#6E2229', 'tall'],
  ['Dubliners', 'James Joyce', 207, '#A3B392', 'short'],
  ['Villette', 'Charlotte Brontë', 611, '#2F5AA8', 'tall'],
  ['The Time Machine', 'H. G. Wells', 118, '#E4735B', 'short'],
  ['North and South', 'Elizabeth Gaskell', 521, '#F0BDBF', 'medium'],
  ['Treasure Island', 'Robert Louis Stevenson', 292, '#1F6B6B', 'medium'],
  ['Cranford', 'Elizabeth Gaskell', 257, '#F0D68A', 'medium'],
  ['Ulysses', 'James Joyce', 730, '#9CC2DE', 'tall'],
];

const BOOK_CLUB: SampleRow[] = [
  ['Bleak House', 'Charles Dickens', 928, '#5C3F2E', 'tall'],
  ['Siddhartha', 'Hermann Hesse', 152, '#E3A23B', 'medium'],
  ['The Trial', 'Franz Kafka', 255, '#A8323A', 'short'],
  ['Howards End', 'E. M. Forster', 368, '#D2B88F', 'medium'],
];

export const SAMPLE_BOOKS: readonly Book[] = [FAVOURITES, UP_NEXT, BOOK_CLUB].flatMap(
  (rows, shelfIndex) =>
    rows.map(([title, author, pageCount, spineColor, height]) =>
      createBook({
        title,
        author,
        pageCount,
        spineColor,
        height,
        shelfId: `shelf-${shelfIndex + 1}`,
      }),
    ),
);
