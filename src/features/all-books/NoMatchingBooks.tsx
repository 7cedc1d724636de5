import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FormScrollView } from '@/components/FormScrollView';
import { StatusMessage } from '@/components/StatusMessage';
import { EMPTY_BOOK_FILTER, type BookFilter } from '@/logic/book-filter';
import { GUTTER, SPACING } from '@/theme/metrics';

const EMPTY_STATUS_TEXT = {
  reading: {
    title: 'Nothing on the go',
    message: 'Open a book and set the page you’re on, and it will show up here.',
  },
  unread: { title: 'No unread books', message: 'You’ve started every book on your shelves.' },
  finished: {
    title: 'No finished books yet',
    message: 'A book shows up here when you reach its last page.',
  },
};

const SEARCH_SCOPE_TEXT = {
  all: 'your books',
  reading: 'the books you’re reading',
  unread: 'your unread books',
  finished: 'your finished books',
};

interface NoMatchingBooksProps {
  filter: BookFilter;
  onChangeFilter(filter: BookFilter): void;
}

export function NoMatchingBooks({ filter, onChangeFilter }: NoMatchingBooksProps): ReactElement {
  const { query, status } = filter;
  const content =
    status !== 'all' && query.trim() === ''
      ? { icon: BookOpen, ...EMPTY_STATUS_TEXT[status] }
      : {
          icon: SearchX,
          title: 'No matching books',
          message: `None of ${SEARCH_SCOPE_TEXT[status]} has that in its title or author.`,
        };

  return (
    <FormScrollView contentStyle={styles.content}>
      <StatusMessage {...content}>
        <Button
          label="Show all books"
          variant="secondary"
          onPress={() => onChangeFilter(EMPTY_BOOK_FILTER)}
        />
      </StatusMessage>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xxl },
});
