import { formatCount } from '@/logic/format';
import { hasPlusFeatures, type Tier } from '@/logic/tier-limits';
import type { ImportPreview } from './import-preview';
import { NO_STATUS } from './statuses';

/** Counts the file's distinct books, new or not: "212 books found". */
export function describeFoundBooks({ groups, existingRows }: ImportPreview): string {
  const newBookCount = groups.reduce((count, group) => count + group.rows.length, 0);
  const bookCount = newBookCount + existingRows.length;
  return bookCount === 0 ? 'No books found' : `${formatCount(bookCount, 'book')} found`;
}

/** Names the columns that were read, so that the reader notices one that was not recognised. */
export function describeColumnsAndShelves(
  { columnNames, groups }: ImportPreview,
  tier: Tier,
): string {
  const columnsText = `Columns used: ${columnNames.join(', ')}.`;
  const hasStatusShelves =
    hasPlusFeatures(tier) && groups.some(({ status }) => status !== NO_STATUS);
  return hasStatusShelves ? `Each status gets its own shelf. ${columnsText}` : columnsText;
}
