import type { ReactElement } from 'react';
import { QuoteCaptureFlow } from '@/features/quotes/capture/QuoteCaptureFlow';
import { useBook } from '@/state/library-hooks';
import type { ScreenProps } from './routes';

export function QuoteCaptureScreen({
  route,
}: ScreenProps<'QuoteCapture'>): ReactElement | undefined {
  const book = useBook(route.params.bookId);
  return book && <QuoteCaptureFlow book={book} />;
}
