import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { DEFAULT_SETTINGS } from '@/logic/default-library';
import {
  createBooks,
  createNumberedBooks,
  createShelf,
  getShelfTitles,
  NOW,
  readStoredLibrary,
  TWO_SHELVES,
} from '../support/library';
import {
  advanceTimers,
  emitLifecycleState,
  getSpine,
  pressButton,
  renderApp,
  restartApp,
  runSpineAction,
} from '../support/render-app';

const books = createBooks(['A', 'B', 'C']);

// Every spine here is 20 points wide, and the first starts at x = 16.
const SPINE_A = { x: 26, y: 130 };
const SPINE_C = { x: 66, y: 130 };
const SECOND_SHELF_START = { x: 26, y: 360 };

function createTouchEvent({ x, y }) {
  return { x, y, absoluteX: x, absoluteY: y };
}

async function dragWithoutRelease(start, end) {
  const gesture = createGestureController('shelf-drag');
  act(() => gesture.begin(createTouchEvent(start)));
  act(() => gesture.activate(createTouchEvent(start)));
  await advanceTimers(200);
  act(() => gesture.update(createTouchEvent(end)));
  await advanceTimers(400);
  return gesture;
}

async function releaseFinger(gesture) {
  act(() => gesture.end());
  await advanceTimers();
}

async function dragAndDrop(start, end) {
  await releaseFinger(await dragWithoutRelease(start, end));
}

function expectSpineOffset(title, translateX) {
  const spine = screen.getByLabelText(new RegExp(`^${title}, `), { includeHiddenElements: true });
  expect(spine).toHaveAnimatedStyle({ transform: [{ translateX }, { translateY: 34 }] });
}

test('acceptance 3: C dropped before A stays first after a restart', async () => {
  const services = await renderApp({ books });

  await dragAndDrop(SPINE_C, SPINE_A);
  await restartApp(services);

  const labels = screen
    .getAllByRole('button', { name: / on My shelf$/ })
    .map((spine) => spine.props['aria-label']);
  expect(labels).toEqual([
    'C, 1 of 3 on My shelf',
    'A, 2 of 3 on My shelf',
    'B, 3 of 3 on My shelf',
  ]);
});

test('acceptance 4: a book dragged to another shelf leaves both shelves contiguous', async () => {
  const services = await renderApp({
    tier: 'plus',
    shelves: TWO_SHELVES,
    books: [...books, ...createBooks(['D'], { shelfId: 'shelf-2' })],
  });

  await dragAndDrop(SPINE_A, SECOND_SHELF_START);

  expect((await readStoredLibrary(services)).books).toMatchObject([
    { title: 'A', shelfId: 'shelf-2', position: 0 },
    { title: 'B', shelfId: 'shelf-1', position: 0 },
    { title: 'C', shelfId: 'shelf-1', position: 1 },
    { title: 'D', shelfId: 'shelf-2', position: 1 },
  ]);
});

test('an empty shelf accepts a drop, also on the free tier', async () => {
  const services = await renderApp({ shelves: TWO_SHELVES, books });

  await dragAndDrop(SPINE_C, SECOND_SHELF_START);

  expect(getShelfTitles(await readStoredLibrary(services), 'shelf-2')).toEqual(['C']);
});

test('a lift plays the click and the haptic tick', async () => {
  const { feedback } = await renderApp({ books });

  await dragWithoutRelease(SPINE_C, SPINE_C);

  expect(feedback).toMatchObject({ clickCount: 1, hapticTickCount: 1 });
});

test('a lift gives no feedback when sound and haptics are off', async () => {
  const { feedback } = await renderApp({
    books,
    settings: { ...DEFAULT_SETTINGS, soundOn: false, hapticsOn: false },
  });

  await dragWithoutRelease(SPINE_C, SPINE_C);

  expect(feedback).toMatchObject({ clickCount: 0, hapticTickCount: 0 });
});

test('neighbours move aside before the drop', async () => {
  await renderApp({ books });

  await dragWithoutRelease(SPINE_C, SPINE_A);

  expectSpineOffset('A', 20);
});

test('a drag writes once', async () => {
  const { storage } = await renderApp({ books });

  await dragAndDrop(SPINE_C, SPINE_A);

  expect(storage.writtenKeys).toEqual([['books']]);
});

test('a drop at the original position writes nothing', async () => {
  const { storage } = await renderApp({ books });

  await dragAndDrop(SPINE_C, SPINE_C);

  expect(storage.writtenKeys).toEqual([]);
});

test('a cancelled gesture writes nothing', async () => {
  const { storage } = await renderApp({ books });
  const gesture = await dragWithoutRelease(SPINE_C, SPINE_A);

  act(() => gesture.cancel());
  await advanceTimers();

  expect(storage.writtenKeys).toEqual([]);
});

test.each(['inactive', 'background'])(
  'lifecycle state %s returns the book and writes nothing',
  async (state) => {
    const services = await renderApp({ books });
    const gesture = await dragWithoutRelease(SPINE_C, SPINE_A);

    await emitLifecycleState(services, state);
    await releaseFinger(gesture);

    expectSpineOffset('C', 40);
    expect(services.storage.writtenKeys).toEqual([]);
  },
);

test('a rotation during a drag writes nothing', async () => {
  const { storage } = await renderApp({ books });
  const gesture = await dragWithoutRelease(SPINE_C, SPINE_A);

  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }));
  await advanceTimers();
  await releaseFinger(gesture);

  expect(storage.writtenKeys).toEqual([]);
});

test('a failed write returns the dropped book', async () => {
  const { storage } = await renderApp({ books });
  storage.shouldFailWrites = true;

  await dragAndDrop(SPINE_C, SPINE_A);

  expectSpineOffset('C', 40);
});

test('Retry saves a drop whose write failed', async () => {
  const services = await renderApp({ books });
  services.storage.shouldFailWrites = true;
  await dragAndDrop(SPINE_C, SPINE_A);
  services.storage.shouldFailWrites = false;

  await pressButton('Retry');

  expect(getShelfTitles(await readStoredLibrary(services))).toEqual(['C', 'A', 'B']);
});

test('a tap opens the touched book', async () => {
  await renderApp({ books });
  const gesture = createGestureController('shelf-tap');

  act(() => gesture.begin(createTouchEvent(SPINE_C)));
  act(() => gesture.activate(createTouchEvent(SPINE_C)));
  await releaseFinger(gesture);

  expect(screen.getByRole('heading', { name: 'C' })).toBeOnTheScreen();
});

test.each([
  ['left', 'C, 2 of 5 on My shelf'],
  ['right', 'C, 4 of 5 on My shelf'],
  ['start', 'C, 1 of 5 on My shelf'],
  ['end', 'C, 5 of 5 on My shelf'],
])('the accessibility action "%s" moves the book', async (actionName, expectedLabel) => {
  await renderApp({ books: createBooks(['A', 'B', 'C', 'D', 'E']) });

  await runSpineAction('C', actionName);

  expect(getSpine('C')).toHaveAccessibleName(expectedLabel);
});

test('the accessibility action "shelf" moves the book to the chosen shelf', async () => {
  await renderApp({ shelves: TWO_SHELVES, books });

  await runSpineAction('A', 'shelf');
  await pressButton('Up next');

  expect(getSpine('A')).toHaveAccessibleName('A, 1 of 1 on Up next');
});

test('the drag hint is not shown after the first day', async () => {
  await renderApp({ books, shelves: [createShelf({ createdAt: NOW - 25 * 60 * 60 * 1000 })] });

  expect(screen.queryByText('Hold a book, then drag to move it')).toBeNull();
});

test('the drag hint is shown until the first rearrangement', async () => {
  await renderApp({ books, shelves: [createShelf({ createdAt: NOW })] });
  const hint = screen.getByText('Hold a book, then drag to move it');

  await dragAndDrop(SPINE_C, SPINE_A);

  expect(hint).not.toBeOnTheScreen();
});

test('a library of 5,000 of the thinnest books mounts fewer than 250 spines', async () => {
  await renderApp({ tier: 'plus', books: createNumberedBooks(5000, { thickness: 1 }) });

  expect(screen.getAllByLabelText(/ of 5,000 on /).length).toBeLessThan(250);
});
