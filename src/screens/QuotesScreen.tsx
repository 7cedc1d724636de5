import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyQuotes } from '@/features/quotes/list/EmptyQuotes';
import { QuoteList } from '@/features/quotes/list/QuoteList';
import { useQuoteEntries } from '@/features/quotes/use-quote-entries';
import { useBook } from '@/state/library-hooks';
import type { ScreenProps } from './routes';

export function QuotesScreen({ route }: ScreenProps<'Quotes'>): ReactElement {
  const { bookId } = route.params;
  const book = useBook(bookId);
  const entries = useQuoteEntries(bookId);
  const title = book === undefined ? 'Quotes' : `Quotes from ${book.title}`;

  return entries?.length === 0 ? (
    <ScreenFrame title={title}>
      <EmptyQuotes book={book} />
    </ScreenFrame>
  ) : (
    <ScreenFrame title={title} isScrollable={false}>
      {entries && <QuoteList entries={entries} hasBookLinks={bookId === undefined} />}
    </ScreenFrame>
  );
}
