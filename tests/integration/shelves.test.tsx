import { fireEvent, screen } from '@testing-library/react-native';
import { createBooks, getShelfTitles, readStoredLibrary, TWO_SHELVES } from '../support/library';
import { advanceTimers, fillField, pressButton } from '../support/render-app';
import { getShelfLabels, renderShelves } from '../support/shelves';

const books = [...createBooks(['A', 'B']), ...createBooks(['C', 'D'], { shelfId: 'shelf-2' })];

async function fillNewShelfForm(name: string) {
  await pressButton('Add shelf');
  fillField('Name', name);
}

describe('adding a shelf', () => {
  test('lists it last, with its name trimmed', async () => {
    await renderShelves({ tier: 'plus' });

    await fillNewShelfForm('  Lent   out ');
    await pressButton('Save');

    expect(getShelfLabels()).toEqual([
      'My shelf, 0 books, shelf 1 of 2',
      'Lent out, 0 books, shelf 2 of 2',
    ]);
  });

  test('adds one shelf when Save is pressed twice', async () => {
    const services = await renderShelves({ tier: 'plus' });
    await fillNewShelfForm('Poetry');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect((await readStoredLibrary(services)).shelves).toHaveLength(2);
    expect(screen.getByRole('heading', { name: 'Shelves' })).toBeOnTheScreen();
  });

  test('shows a message for a blank name', async () => {
    await renderShelves({ tier: 'plus' });

    await fillNewShelfForm('   ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name for the shelf.');
  });

  test('asks before discarding a typed name', async () => {
    await renderShelves({ tier: 'plus' });

    await fillNewShelfForm('Poetry');
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  test('keeps the name after a failed write', async () => {
    const services = await renderShelves({ tier: 'plus' });
    await fillNewShelfForm('Poetry');
    services.storage.shouldFailWrites = true;

    await pressButton('Save');
    await pressButton('Not now');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Poetry');
  });

  test.each(['Add shelf', 'Get Spinery Plus'])(
    'on the free tier, "%s" opens the Paywall',
    async (buttonName) => {
      await renderShelves({ tier: 'free' });

      await pressButton(buttonName);

      expect(screen.getByRole('button', { name: /^Buy / })).toBeOnTheScreen();
    },
  );

  test('continues to the form after a purchase', async () => {
    await renderShelves({ tier: 'free' });

    await pressButton('Add shelf');
    await pressButton(/^Buy /);

    expect(screen.getByRole('heading', { name: 'Add shelf' })).toBeOnTheScreen();
  });
});

describe('after a lapse', () => {
  const renderLapsedShelves = () => renderShelves({ tier: 'free', shelves: TWO_SHELVES, books });

  test('every shelf stays listed with its books', async () => {
    await renderLapsedShelves();

    expect(getShelfLabels()).toEqual([
      'Favourites, 2 books, shelf 1 of 2',
      'Up next, 2 books, shelf 2 of 2',
    ]);
  });

  test('the return key saves a new name', async () => {
    await renderLapsedShelves();
    await pressButton(/^Up next, /);
    await pressButton('Rename');

    fillField('Name', 'Someday');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await advanceTimers();

    expect(getShelfLabels()[1]).toBe('Someday, 2 books, shelf 2 of 2');
  });

  test('deleting a shelf moves its books to the chosen shelf', async () => {
    const services = await renderLapsedShelves();
    await pressButton(/^Up next, /);
    await pressButton('Delete shelf');

    await pressButton('Favourites');
    await pressButton('Delete shelf');

    expect(getShelfLabels()).toEqual(['Favourites, 4 books, shelf 1 of 1']);
    expect(getShelfTitles(await readStoredLibrary(services))).toEqual(['A', 'B', 'C', 'D']);
  });
});

describe('deleting a shelf', () => {
  test('stops when no destination is chosen', async () => {
    await renderShelves({ tier: 'plus', shelves: TWO_SHELVES, books });
    await pressButton(/^Up next, /);
    await pressButton('Delete shelf');

    await pressButton('Close');

    expect(getShelfLabels()).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Delete shelf' })).toBeNull();
  });

  test('needs only a confirmation when the shelf is empty', async () => {
    await renderShelves({ tier: 'plus', shelves: TWO_SHELVES });
    await pressButton(/^Favourites, /);
    await pressButton('Delete shelf');

    await pressButton('Delete shelf');

    expect(getShelfLabels()).toEqual(['Up next, 0 books, shelf 1 of 1']);
  });

  test('is not offered for the last shelf', async () => {
    await renderShelves({ tier: 'plus' });

    await pressButton(/^My shelf, /);

    expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete shelf' })).toBeNull();
  });
});
