import storedValues from '../../fixtures/storage-format-1.json';
import { createDevice, readStoredLibrary } from '../../support/library';

// The fixture maps each storage key to its parsed value. It represents released data: never edit it.
test('a library stored in format 1 opens whole', async () => {
  const services = await createDevice();
  await services.storage.setMany(
    Object.fromEntries(
      Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );

  expect(await readStoredLibrary(services)).toEqual({
    shelves: storedValues.shelves.records,
    books: [...storedValues.books.records, ...storedValues['books.1'], ...storedValues['books.2']],
    sessions: [...storedValues.sessions.records, ...storedValues['sessions.1']],
    quotes: [...storedValues.quotes.records, ...storedValues['quotes.1']],
    settings: storedValues.settings.records[0],
    checkpoint: storedValues.checkpoint.records[0],
  });
});
