import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createBook, createBooks, readStoredLibrary } from '../support/library';
import { fillField, openBook, pressButton, renderApp } from '../support/render-app';

async function openDetail(fields = {}) {
  const services = await renderApp({ books: [createBook(fields)] });
  await openBook('Moon Harbor');
  return services;
}

async function savePage(text) {
  await pressButton('Update page');
  fillField('Current page', text);
  await pressButton('Save');
}

test('Book Detail shows the author and the page count', async () => {
  await openDetail({ author: 'Ada Lindqvist' });

  expect(screen.getByText('Ada Lindqvist · 300 pages')).toBeOnTheScreen();
});

test('a free reader can set the current page', async () => {
  await openDetail();

  await savePage('200');

  expect(screen.getByText('Page 200 of 300')).toBeOnTheScreen();
});

test('setting the current page creates no session', async () => {
  const services = await openDetail();

  await savePage('200');

  expect((await readStoredLibrary(services)).sessions).toEqual([]);
});

test('a page past the end is refused with the page count', async () => {
  await openDetail();

  await savePage('301');

  expect(screen.getByRole('alert')).toHaveTextContent('This book has 300 pages.');
});

test('a field error is announced to screen readers', async () => {
  await openDetail();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await savePage('301');

  expect(announce.mock.calls).toEqual([['This book has 300 pages.']]);
});

test('"I finished the book" shows the date', async () => {
  await openDetail();

  await pressButton('Update page');
  await pressButton('I finished the book');
  await pressButton('Save');

  expect(screen.getByText('Finished 8 Jan 2027')).toBeOnTheScreen();
});

test('"Read again" returns to page 0', async () => {
  await openDetail({ currentPage: 300, finishedAt: 1000 });

  await pressButton('Read again');

  expect(screen.getByText('Page 0 of 300')).toBeOnTheScreen();
});

test('a confirmed Delete returns to the shelf without the book', async () => {
  await openDetail();

  await pressButton('Delete');
  await pressButton('Delete book');

  expect(screen.getByText('Add your first book')).toBeOnTheScreen();
});

test('a cancelled Delete writes nothing', async () => {
  const { storage } = await openDetail();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(storage.writtenKeys).toEqual([]);
});

test('Move changes the position without a drag', async () => {
  await renderApp({ books: createBooks(['A', 'B']) });
  await openBook('A');

  await pressButton('Move');
  await pressButton('Move right');

  expect(screen.getByText('2 of 2 on My shelf')).toBeOnTheScreen();
});
