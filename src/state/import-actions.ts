import { appendDrafts, excludeExistingBooks } from '@/logic/import/append-drafts';
import type { ImportedBookDraft } from '@/logic/import/book-drafts';
import { assertCanAddBooks } from '@/logic/tier-limits';
import { createId } from './create-id';
import type { LibraryStore } from './library-store';

/** Adds, in one write, the `drafts` that are not in the library yet, and resolves their book ids. */
export async function importBooks(
  store: LibraryStore,
  drafts: readonly ImportedBookDraft[],
): Promise<string[]> {
  let newDrafts: ImportedBookDraft[] = [];
  await store.commit((library, { now, tier }) => {
    newDrafts = excludeExistingBooks(drafts, library.books);
    assertCanAddBooks(tier, library.books.length, newDrafts.length);
    return appendDrafts(library, newDrafts, { now, tier, createId });
  });
  return newDrafts.map((draft) => draft.book.id);
}
