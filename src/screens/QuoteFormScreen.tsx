import type { ReactElement } from 'react';
import { QuoteFormSheet } from '@/features/quotes/form/QuoteFormSheet';
import { findRecord } from '@/logic/records';
import { useTable } from '@/state/library-hooks';
import type { ScreenProps } from './routes';

export function QuoteFormScreen({ route }: ScreenProps<'QuoteForm'>): ReactElement | undefined {
  const quote = findRecord(useTable('quotes'), route.params.quoteId);
  return quote && <QuoteFormSheet quote={quote} />;
}
