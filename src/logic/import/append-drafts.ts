import { countShelfBooks } from '@/logic/book-order';
import { createFirstShelf } from '@/logic/default-library';
import { normalizeForSearch } from '@/logic/text';
import { hasPlusFeatures, type Tier } from '@/logic/tier-limits';
import type { Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import type { Shelf } from '@/schemas/shelf';
import type { ImportedBookDraft } from './book-drafts';
import { getDuplicateKey } from './parse-row';
import { NO_STATUS } from './statuses';

interface AppendOptions {
  now: number;
  tier: Tier;
  createId(): string;
}

export function excludeExistingBooks(
  drafts: readonly ImportedBookDraft[],
  books: readonly Book[],
): ImportedBookDraft[] {
  const existingKeys = new Set(books.map(getDuplicateKey));
  return drafts.filter((draft) => !existingKeys.has(draft.duplicateKey));
}

/** The key `null` selects the library's first shelf. */
function groupDraftsByShelfName(
  drafts: readonly ImportedBookDraft[],
  tier: Tier,
): Map<string | null, ImportedBookDraft[]> {
  const groups = new Map<string | null, ImportedBookDraft[]>();
  for (const draft of drafts) {
    const shelfName =
      hasPlusFeatures(tier) && draft.status !== NO_STATUS ? draft.status.label : null;
    const group = groups.get(shelfName) ?? [];
    group.push(draft);
    groups.set(shelfName, group);
  }
  return groups;
}

function findShelf(shelves: readonly Shelf[], name: string | null): Shelf | undefined {
  if (name === null) return shelves[0];
  return shelves.find((shelf) => normalizeForSearch(shelf.name) === normalizeForSearch(name));
}

/**
 * Puts `drafts` at the end of their shelves. On Plus each status goes to the shelf of its name,
 * which is created if necessary; on the free tier all go to the first shelf.
 */
export function appendDrafts(
  library: Library,
  drafts: readonly ImportedBookDraft[],
  { now, tier, createId }: AppendOptions,
): Library {
  if (drafts.length === 0) return library;
  const groups = groupDraftsByShelfName(drafts, tier);
  const defaultName = createFirstShelf(createId(), now).name;
  const isNewLibrary =
    library.books.length === 0 && library.shelves.every((shelf) => shelf.name === defaultName);
  // A new library's default shelf would otherwise stay empty above the imported shelves.
  const shelves = isNewLibrary && !groups.has(null) ? [] : [...library.shelves];
  const books = [...library.books];

  for (const [name, group] of groups) {
    let shelf = findShelf(shelves, name);
    if (shelf === undefined) {
      shelf = { id: createId(), name: name ?? defaultName, order: shelves.length, createdAt: now };
      shelves.push(shelf);
    }
    let position = countShelfBooks(books, shelf.id);
    for (const { book } of group) books.push({ ...book, shelfId: shelf.id, position: position++ });
  }
  return { ...library, shelves, books };
}
