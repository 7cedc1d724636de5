import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ScreenFrame';
import { AllBooksFrame } from '@/features/all-books/AllBooksFrame';
import { BookFilterControls } from '@/features/all-books/BookFilterControls';
import { BookList } from '@/features/all-books/BookList';
import { NoBooks } from '@/features/all-books/NoBooks';
import { NoMatchingBooks } from '@/features/all-books/NoMatchingBooks';
import { useBookFilter } from '@/features/all-books/use-book-filter';
import { useBookSelection } from '@/features/all-books/use-book-selection';

export function AllBooksScreen(): ReactElement {
  const filteredBooks = useBookFilter();
  const selection = useBookSelection();
  const { filter, setFilter, appliedFilter, allBooks, matchingBooks } = filteredBooks;

  if (allBooks.length === 0) {
    return (
      <ScreenFrame title="All books">
        <NoBooks />
      </ScreenFrame>
    );
  }

  return (
    <AllBooksFrame filteredBooks={filteredBooks} selection={selection}>
      <BookFilterControls filter={filter} onChange={setFilter} />
      {matchingBooks.length === 0 ? (
        <NoMatchingBooks filter={appliedFilter} onChangeFilter={setFilter} />
      ) : (
        <BookList filteredBooks={filteredBooks} selection={selection} />
      )}
    </AllBooksFrame>
  );
}
