import { parseDeepLink } from '@/logic/deep-link';

test.each([
  ['spinery://book/3f2a-77', '3f2a-77'],
  ['spinery://book/Bront%C3%AB%20%2F%201', 'Brontë / 1'],
  ['spinery://book/Emma/?source=widget', 'Emma'],
])('%s links to the book "%s"', (url, bookId) => {
  expect(parseDeepLink(url)).toEqual({ kind: 'book', bookId });
});

test('spinery://upgrade links to the upgrade', () => {
  expect(parseDeepLink('spinery://upgrade')).toEqual({ kind: 'upgrade' });
});

test.each([
  'spinery://shelf',
  'spinery://book/',
  'spinery://book/%E0%A4%A',
  'spinery://book/Emma/edit',
  'spinery://upgrades',
  'other://book/Emma',
  '',
])('"%s" links to the shelf', (url) => {
  expect(parseDeepLink(url)).toEqual({ kind: 'shelf' });
});
