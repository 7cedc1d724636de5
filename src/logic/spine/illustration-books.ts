import type { SpineBook } from '@/schemas/book';

/** Spines for previews and illustrations while the reader has no books. They are never stored. */
export const ILLUSTRATION_BOOKS: readonly SpineBook[] = (
  [
    ['Middlemarch', 'George Eliot', '#27503C', 'tall', 8],
    ['Persuasion', 'Jane Austen', '#F0BDBF', 'medium', 3],
    ['Jane Eyre', 'Charlotte Brontë', '#6E2229', 'tall', 5],
    ['The Waves', 'Virginia Woolf', '#9CC2DE', 'short', 3],
    ['Dracula', 'Bram Stoker', '#212127', 'medium', 4],
    ['Villette', 'Charlotte Brontë', '#1E2F52', 'tall', 3],
    ['Walden', 'Henry David Thoreau', '#A3B392', 'medium', 4],
    ['Passing', 'Nella Larsen', '#E3A23B', 'short', 2],
    ['Moby-Dick', 'Herman Melville', '#1F6B6B', 'tall', 7],
    ['Emma', 'Jane Austen', '#F3EBD9', 'medium', 5],
    ['Orlando', 'Virginia Woolf', '#5A2F5C', 'medium', 3],
    ['Kim', 'Rudyard Kipling', '#E4735B', 'short', 3],
  ] as const
).map(([title, author, spineColor, height, thickness]) => ({
  id: title,
  title,
  author,
  spineColor,
  height,
  thickness,
}));
