import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FREE_BOOK_LIMIT } from '@/logic/tier-limits';
import { useRequirePlus } from '@/state/use-require-plus';
import { AddBooksButton } from './AddBooksButton';

interface ReviewFooterProps {
  bookCount: number;
  /** How many more books the tier allows. */
  remainingCount: number;
  isDateOrderMissing: boolean;
  progress: number | null;
  onAdd(): void;
  onChooseBooks(): void;
}

function describeFreeLimit(remainingCount: number): string {
  const limitText = `The free shelf holds ${FREE_BOOK_LIMIT} books`;
  if (remainingCount === 0) return `${limitText}, and yours is full.`;
  if (remainingCount === FREE_BOOK_LIMIT) return `${limitText}.`;
  return `${limitText}, so there’s room for ${remainingCount} more.`;
}

function renderNote(text: string): ReactElement {
  return (
    <AppText variant="small" tone="muted" isCentered>
      {text}
    </AppText>
  );
}

export function ReviewFooter({
  bookCount,
  remainingCount,
  isDateOrderMissing,
  progress,
  onAdd,
  onChooseBooks,
}: ReviewFooterProps): ReactElement {
  const requirePlus = useRequirePlus();

  if (bookCount > remainingCount && !isDateOrderMissing) {
    return (
      <>
        {renderNote(describeFreeLimit(remainingCount))}
        <ButtonRow>
          {remainingCount > 0 && (
            <Button
              label={`Choose ${remainingCount}`}
              variant="secondary"
              onPress={onChooseBooks}
            />
          )}
          <Button label="Get Spinery Plus" onPress={() => requirePlus('books')} />
        </ButtonRow>
      </>
    );
  }
  return (
    <>
      {isDateOrderMissing && renderNote('Answer the question about dates first.')}
      <AddBooksButton
        bookCount={bookCount}
        isDisabled={isDateOrderMissing}
        progress={progress}
        onPress={onAdd}
      />
    </>
  );
}
