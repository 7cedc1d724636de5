import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createShelf, readStoredLibrary } from '../support/library';
import { advanceTimers, emitLifecycleState, pressButton } from '../support/render-app';
import { getShelfLabels, renderShelves } from '../support/shelves';

const SLOT_HEIGHT = 145;
const shelves = createShelves(['A', 'B', 'C']);

function createShelves(names: string[]) {
  return names.map((name) => createShelf({ id: name, name }));
}

async function readShelfNames(services) {
  return (await readStoredLibrary(services)).shelves.map((shelf) => shelf.name);
}

/** Drags the handle of `shelfId` down by `distance`, and returns a function that releases it. */
async function holdShelf(shelfId: string, distance: number) {
  const gesture = createGestureController(`shelf-handle-${shelfId}`);
  act(() => gesture.begin());
  act(() => gesture.activate({ y: 22, absoluteY: 300 }));
  await advanceTimers(100);
  act(() => gesture.update({ absoluteY: 300 + distance }));
  await advanceTimers(300);

  return async function releaseShelf() {
    act(() => gesture.end());
    await advanceTimers();
  };
}

async function dragShelf(shelfId: string, distance: number) {
  const releaseShelf = await holdShelf(shelfId, distance);
  await releaseShelf();
}

test('a dragged shelf takes the nearest slot, also after a lapse', async () => {
  const services = await renderShelves({ tier: 'free', shelves });

  await dragShelf('A', 0.6 * SLOT_HEIGHT);

  expect(await readShelfNames(services)).toEqual(['B', 'A', 'C']);
});

test('a shelf dragged above the list becomes the first', async () => {
  const services = await renderShelves({ shelves });

  await dragShelf('B', -2 * SLOT_HEIGHT);

  expect(await readShelfNames(services)).toEqual(['B', 'A', 'C']);
});

test('a second drag starts from the new order', async () => {
  const services = await renderShelves({ shelves });
  await dragShelf('A', SLOT_HEIGHT);

  await dragShelf('A', SLOT_HEIGHT);

  expect(await readShelfNames(services)).toEqual(['B', 'C', 'A']);
});

test('a drop in the same slot writes nothing', async () => {
  const services = await renderShelves({ shelves });

  await dragShelf('A', 0.4 * SLOT_HEIGHT);

  expect(services.storage.writtenKeys).toEqual([]);
});

test('an interrupted drag writes nothing', async () => {
  const services = await renderShelves({ shelves });
  const releaseShelf = await holdShelf('A', SLOT_HEIGHT);

  await emitLifecycleState(services, 'inactive');
  await releaseShelf();

  expect(services.storage.writtenKeys).toEqual([]);
});

test('Retry stores a drop whose write failed', async () => {
  const services = await renderShelves({ shelves });
  services.storage.shouldFailWrites = true;
  await dragShelf('A', SLOT_HEIGHT);
  services.storage.shouldFailWrites = false;

  await pressButton('Retry');

  expect(await readShelfNames(services)).toEqual(['B', 'A', 'C']);
});

test('an accessibility action moves a shelf and reports its position', async () => {
  await renderShelves({ shelves });

  fireEvent(screen.getByRole('button', { name: /^C, / }), 'accessibilityAction', {
    nativeEvent: { actionName: 'top' },
  });
  await advanceTimers();

  expect(screen.getByRole('status')).toHaveTextContent('C is now shelf 1 of 3');
});

test('a menu item moves a shelf', async () => {
  const services = await renderShelves({ shelves });

  await pressButton(/^B, /);
  await pressButton('Move down');

  expect(await readShelfNames(services)).toEqual(['A', 'C', 'B']);
});

test('only the cards near the viewport are mounted', async () => {
  const names = Array.from({ length: 200 }, (_, index) => `Shelf ${index + 1}`);

  await renderShelves({ shelves: createShelves(names) });

  expect(getShelfLabels()).toHaveLength(9);
});
