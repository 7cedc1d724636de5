import { NavigationContainer } from '@react-navigation/native';
import { renderHook, screen } from '@testing-library/react-native';
import { useShelfMenu } from '@/features/shelves/use-shelf-menu';
import { AppContext, createAppDependencies } from '@/state/app-context';
import {
  createBooks,
  createDevice,
  getShelfTitles,
  readStoredLibrary,
  TWO_SHELVES,
} from '../support/library';
import { fillField, pressButton, renderApp } from '../support/render-app';

async function openHeaderMenu(shelfName: string) {
  const services = await renderApp({ shelves: TWO_SHELVES, books: createBooks(['C', 'A', 'B']) });
  await pressButton(`Options for ${shelfName}`);
  return services;
}

async function sortBy(criterionName: string) {
  await pressButton('Sort books');
  await pressButton(new RegExp(`^${criterionName}`));
}

test('sorting stores the new order on the free tier', async () => {
  const services = await openHeaderMenu('Favourites');

  await sortBy('Title');

  expect(getShelfTitles(await readStoredLibrary(services))).toEqual(['A', 'B', 'C']);
});

test('Undo stores the order from before the sort', async () => {
  const services = await openHeaderMenu('Favourites');
  await sortBy('Title');

  await pressButton('Undo');

  expect(getShelfTitles(await readStoredLibrary(services))).toEqual(['C', 'A', 'B']);
});

test('a sort that moves no book says so and offers no Undo', async () => {
  await openHeaderMenu('Favourites');

  await sortBy('Height');

  expect(screen.getByText('Already sorted by height')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a sort retried after a failed write offers Undo', async () => {
  const services = await openHeaderMenu('Favourites');
  services.storage.shouldFailWrites = true;
  await sortBy('Title');
  services.storage.shouldFailWrites = false;

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('"Add a book here" saves the book on that shelf', async () => {
  const services = await openHeaderMenu('Up next');

  await pressButton('Add a book here');
  fillField('Title', 'Villette');
  fillField('Pages', '611');
  await pressButton('Save');

  expect(getShelfTitles(await readStoredLibrary(services), 'shelf-2')).toEqual(['Villette']);
});

test('"Export this shelf" opens Export', async () => {
  await openHeaderMenu('Favourites');

  await pressButton('Export this shelf');

  expect(screen.getByRole('heading', { name: 'Export' })).toBeOnTheScreen();
});

test('a renamed shelf shows its new name in the header', async () => {
  await openHeaderMenu('Up next');

  await pressButton('Rename');
  fillField('Name', 'Someday');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Someday' })).toBeOnTheScreen();
});

test('an empty shelf offers neither sorting nor export', async () => {
  await openHeaderMenu('Up next');

  expect(screen.getByRole('button', { name: 'Delete shelf' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Sort books|Export this shelf/ })).toBeNull();
});

test('useShelfMenu returns the same function on every render', async () => {
  const dependencies = createAppDependencies(await createDevice());
  const { result, rerender } = renderHook(() => useShelfMenu(), {
    wrapper: ({ children }) => (
      <AppContext value={dependencies}>
        <NavigationContainer>{children}</NavigationContainer>
      </AppContext>
    ),
  });
  const initialFunction = result.current;

  rerender({});

  expect(result.current).toBe(initialFunction);
});
