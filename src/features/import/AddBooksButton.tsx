import type { ReactElement } from 'react';
import { formatCount } from '@/logic/format';
import { ProgressButton } from './ProgressButton';

interface AddBooksButtonProps {
  bookCount: number;
  isDisabled?: boolean;
  progress: number | null;
  onPress(): void;
}

export function AddBooksButton({
  bookCount,
  isDisabled = false,
  ...buttonProps
}: AddBooksButtonProps): ReactElement {
  return (
    <ProgressButton
      {...buttonProps}
      label={bookCount === 0 ? 'Add books' : `Add ${formatCount(bookCount, 'book')}`}
      busyLabel="Adding your books…"
      isDisabled={isDisabled || bookCount === 0}
    />
  );
}
