import { useIsFocused } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactElement } from 'react';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { BookDetailFrame } from '@/features/books/detail/BookDetailFrame';
import { PlacementSection } from '@/features/books/detail/PlacementSection';
import { ProgressCard } from '@/features/books/detail/ProgressCard';
import { BookQuotes } from '@/features/quotes/BookQuotes';
import { CaptureQuoteButton } from '@/features/quotes/CaptureQuoteButton';
import { BookSessions } from '@/features/sessions/BookSessions';
import { StartSessionButton } from '@/features/sessions/StartSessionButton';
import { useTimeLeftText } from '@/features/sessions/use-time-left-text';
import { useBook } from '@/state/library-hooks';
import { useDeleteBooks } from '@/state/use-delete-books';
import type { ScreenProps } from './routes';

export function BookDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookDetail'>): ReactElement | null {
  const { bookId } = route.params;
  const book = useBook(bookId);
  const timeLeftText = useTimeLeftText(book);
  const deleteBooks = useDeleteBooks();
  const shouldLeave = useIsFocused() && book === undefined;

  useEffect(() => {
    if (shouldLeave) navigation.goBack();
  }, [shouldLeave, navigation]);

  if (book === undefined) return null;

  const barButtons = (
    <>
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() => navigation.navigate('BookForm', { bookId })}
      />
      <IconButton icon={Trash} label="Delete" onPress={() => deleteBooks([book])} />
    </>
  );

  return (
    <BookDetailFrame book={book} barButtons={barButtons}>
      <ProgressCard book={book} timeLeftText={timeLeftText} />
      <ButtonRow>
        <StartSessionButton book={book} />
        <CaptureQuoteButton book={book} />
      </ButtonRow>
      <BookSessions book={book} />
      <BookQuotes book={book} />
      <PlacementSection book={book} />
    </BookDetailFrame>
  );
}
