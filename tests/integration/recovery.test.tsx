import { screen } from '@testing-library/react-native';
import { createBook, createDevice } from '../support/library';
import { getSpine, launchApp, pressButton } from '../support/render-app';

async function launchWithStoredQuotes(value) {
  const services = await createDevice({ books: [createBook()] });
  await services.storage.setMany({ quotes: value });
  await launchApp(services);
  return services;
}

test('Retry opens the library once storage can be read', async () => {
  const services = await createDevice({ books: [createBook()] });
  services.storage.shouldFailReads = true;
  await launchApp(services);
  services.storage.shouldFailReads = false;

  await pressButton('Retry');

  expect(getSpine('Moon Harbor')).toBeOnTheScreen();
});

test('data from a newer version asks for an update', async () => {
  await launchWithStoredQuotes('{"version":2}');

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});

test('a damaged table is kept until its reset is confirmed', async () => {
  const { storage } = await launchWithStoredQuotes('damaged');

  await pressButton('Reset quotes');

  expect(await storage.getMany(['quotes'])).toEqual({ quotes: 'damaged' });
});

test('a confirmed reset opens the rest of the library', async () => {
  await launchWithStoredQuotes('damaged');

  await pressButton('Reset quotes');
  await pressButton('Yes, reset quotes');

  expect(getSpine('Moon Harbor')).toBeOnTheScreen();
});

test('a confirmed reset keeps a table that has become readable', async () => {
  const services = await createDevice({ books: [createBook()] });
  const readableEntries = await services.storage.getMany(['books']);
  await services.storage.setMany({ books: 'damaged' });
  await launchApp(services);
  await pressButton('Reset books');
  await services.storage.setMany(readableEntries);

  await pressButton('Yes, reset books');

  expect(getSpine('Moon Harbor')).toBeOnTheScreen();
});

test('"Try again" recovers from an error thrown in a component', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = await createDevice({ books: [createBook()] });
  jest.spyOn(services.lifecycle, 'subscribe').mockImplementationOnce(() => {
    throw new Error('injected failure in subscribe');
  });
  await launchApp(services);

  await pressButton('Try again');

  expect(getSpine('Moon Harbor')).toBeOnTheScreen();
});

test('no reset is offered while the whole storage is unreadable', async () => {
  const services = await createDevice({ books: [createBook()] });
  services.storage.shouldFailReads = true;

  await launchApp(services);

  expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
});
