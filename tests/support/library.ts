import { getShelfBooks } from '@/logic/book-order';
import type { Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import { createLibraryStore } from '@/state/library-store';
import { createFakeServices, type FakeServices } from '../../dev/fakes/fake-services';
import { installLibrary } from '../../dev/scenarios/load-scenario';
import { createBook, createLibrary, createShelf } from '../../dev/scenarios/records';

export * from '../../dev/scenarios/records';

/** Friday 8 January 2027 at noon, local time. The fake clock stays here until a test advances it. */
export const NOW = new Date(2027, 0, 8, 12).getTime();

export const TWO_SHELVES = [
  createShelf({ id: 'shelf-1', name: 'Favourites' }),
  createShelf({ id: 'shelf-2', name: 'Up next', order: 1 }),
];

export function createBooks(titles: string[], fields: Partial<Book> = {}) {
  return titles.map((title) => createBook({ title, ...fields }));
}

/** Returns books titled "Book 1" to "Book `bookCount`". */
export function createNumberedBooks(bookCount: number, fields: Partial<Book> = {}) {
  return createBooks(
    Array.from({ length: bookCount }, (_, index) => `Book ${index + 1}`),
    fields,
  );
}

export function getShelfTitles(library: Library, shelfId = 'shelf-1') {
  return getShelfBooks(library.books, shelfId).map((book) => book.title);
}

export interface DeviceOptions extends Partial<Library> {
  tier?: 'free' | 'plus';
}

/** Returns fakes whose storage holds the given tables. Without options it is a fresh install. */
export async function createDevice(options?: DeviceOptions) {
  const services = createFakeServices(() => NOW);
  if (options !== undefined) {
    const { tier, ...tables } = options;
    await installLibrary(services, createLibrary(tables), tier === 'plus');
    services.storage.writtenKeys = [];
  }
  return services;
}

export async function loadStore(services: Pick<FakeServices, 'storage' | 'clock'>) {
  const store = createLibraryStore(services);
  await store.loadAll();
  return store;
}

export async function createLoadedStore(options?: DeviceOptions) {
  const services = await createDevice(options);
  return { services, store: await loadStore(services) };
}

/** Returns what the next launch would load. */
export async function readStoredLibrary(services: FakeServices) {
  const { library, readErrors } = (await loadStore(services)).getState();
  if (readErrors[0]) throw readErrors[0];
  return library;
}
