import { useNavigation } from '@react-navigation/native';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { StatusMessage } from '@/components/StatusMessage';
import { CaptureQuoteButton } from '@/features/quotes/CaptureQuoteButton';
import { hasPlusFeatures } from '@/logic/tier-limits';
import type { Book } from '@/schemas/book';
import { useTable, useTier } from '@/state/library-hooks';
import { useRequirePlus } from '@/state/use-require-plus';

interface EmptyQuotesProps {
  /** The book that the list is limited to, if any. */
  book: Book | undefined;
}

function NextStepButton({ book }: EmptyQuotesProps): ReactElement {
  const navigation = useNavigation();
  const requirePlus = useRequirePlus();
  const isPlus = hasPlusFeatures(useTier());
  const hasBooks = useTable('books').length > 0;

  if (!isPlus) return <Button label="Get Spinery Plus" onPress={() => requirePlus('quotes')} />;
  if (book !== undefined) return <CaptureQuoteButton book={book} />;
  return hasBooks ? (
    <Button label="Choose a book" onPress={() => navigation.navigate('AllBooks')} />
  ) : (
    <Button label="Add a book" onPress={() => navigation.navigate('BookForm', {})} />
  );
}

export function EmptyQuotes({ book }: EmptyQuotesProps): ReactElement {
  return (
    <StatusMessage
      icon={Quote}
      title="No quotes yet"
      message="Point your camera at a page and keep the sentences you love."
    >
      <NextStepButton book={book} />
    </StatusMessage>
  );
}
