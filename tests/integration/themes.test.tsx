import { screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { THEMES } from '@/theme/themes';
import { createBooks, readStoredLibrary } from '../support/library';
import { pressButton, pressElement, renderApp, restartApp } from '../support/render-app';

async function openThemes(tier: 'free' | 'plus' = 'free') {
  const services = await renderApp({ tier, books: createBooks(['Ulysses', 'Beloved']) });
  await pressButton('Themes');
  return services;
}

function getSelectedTheme() {
  return screen.getByRole('radio', { checked: true });
}

test('acceptance 5: Dark Walnut changes the background and the wood of the shelf', async () => {
  await openThemes('plus');

  await pressElement('radio', 'Dark Walnut');
  await pressButton('Back');

  const { background, shelfTexture } = THEMES['dark-walnut'];
  const imageSources = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source);
  expect(imageSources).toEqual(expect.arrayContaining([background, shelfTexture]));
  expect(imageSources).not.toContainEqual(THEMES['light-walnut'].background);
});

test('acceptance 5: Dark Walnut leaves every book where it is', async () => {
  const { storage } = await openThemes('plus');

  await pressElement('radio', 'Dark Walnut');

  expect(storage.writtenKeys).toEqual([['settings']]);
});

test('acceptance 6: Candy Shop on the free tier opens the Paywall and is not applied', async () => {
  const services = await openThemes();

  await pressElement('radio', /^Candy Shop/);

  expect(screen.getByRole('heading', { name: 'Unlock every theme' })).toBeOnTheScreen();
  expect((await readStoredLibrary(services)).settings.themeId).toBe('light-walnut');
});

test('closing the Paywall returns to an unchanged theme', async () => {
  await openThemes();
  await pressElement('radio', /^Candy Shop/);

  await pressButton('Close');

  expect(getSelectedTheme()).toHaveAccessibleName('Light Walnut');
});

test('a purchase from a locked theme applies that theme', async () => {
  await openThemes();
  await pressElement('radio', /^Candy Shop/);

  await pressButton(/^Buy/);

  expect(getSelectedTheme()).toHaveAccessibleName('Candy Shop');
});

test('a free theme is kept after a restart', async () => {
  const services = await openThemes();

  await pressElement('radio', 'Cottage Green');
  await restartApp(services);
  await pressButton('Themes');

  expect(getSelectedTheme()).toHaveAccessibleName('Cottage Green');
});

test('a failed write leaves the theme unchanged', async () => {
  const { storage } = await openThemes();
  storage.shouldFailWrites = true;

  await pressElement('radio', 'Cottage Green');
  await pressButton('Not now');

  expect(getSelectedTheme()).toHaveAccessibleName('Light Walnut');
});

test.each([
  ['free', 7],
  ['plus', 0],
] as const)('tier %s shows %d locked themes', async (tier, expectedCount) => {
  await openThemes(tier);

  expect(screen.queryAllByRole('radio', { name: /needs Spinery Plus/ })).toHaveLength(
    expectedCount,
  );
});

test('all ten previews show the reader’s books', async () => {
  await openThemes();

  const spineTitles = within(screen.getByLabelText('Theme')).getAllByText(/^ulysses$/i, {
    includeHiddenElements: true,
  });

  expect(spineTitles).toHaveLength(10);
});
