import { joinLines } from '@/logic/quotes/join-lines';

test.each([
  ['puts one space between lines', [' It was  a', '', 'dark night. '], 'It was a dark night.'],
  ['removes a line-end hyphen', ['the last cen-', 'tury ended'], 'the last century ended'],
  ['removes a line-end soft hyphen', ['cen\u00AD', 'tury'], 'century'],
  ['removes a line-end hyphen in capitals', ['CEN-', 'TURY'], 'CENTURY'],
  ['removes a line-end hyphen in Cyrillic', ['счаст-', 'ливые семьи'], 'счастливые семьи'],
  ['keeps a compound’s last hyphen', ['great-great-', 'grandfather'], 'great-great-grandfather'],
  ['keeps a compound’s first hyphen', ['mother-', 'in-law'], 'mother-in-law'],
  ['keeps the hyphen before a capital', ['Anglo-', 'Saxon'], 'Anglo-Saxon'],
  ['keeps the hyphen after a single capital', ['an X-', 'ray'], 'an X-ray'],
  ['keeps the hyphen after a compound prefix', ['twenty-', 'one'], 'twenty-one'],
  ['keeps the hyphen between numbers', ['1914-', '1918'], '1914-1918'],
  ['keeps the spaces around a spaced dash', ['wait -', 'no'], 'wait - no'],
  ['adds no space after an unspaced dash', ['wait—', 'no'], 'wait—no'],
  ['adds no space between Chinese lines', ['学而时习之，', '不亦说乎'], '学而时习之，不亦说乎'],
  ['adds no space between Chinese quotations', ['“你好。”', '“再见。”'], '“你好。”“再见。”'],
  ['adds no space between Japanese lines', ['吾輩は猫で', 'ある。'], '吾輩は猫である。'],
  ['adds a space between Korean lines', ['하늘을', '우러러'], '하늘을 우러러'],
  ['returns empty text for no lines', [], ''],
])('joinLines %s', (_title, lines, expectedText) => {
  expect(joinLines(lines)).toBe(expectedText);
});
