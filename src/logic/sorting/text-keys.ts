import { normalizeForSearch } from '@/logic/text';

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};
/** Apostrophes and thousands separators, which do not end a word. */
const INNER_PUNCTUATION_PATTERN = /'|,(?=\d{3}\b)/g;
/** Spaces, and the punctuation of the ASCII, Latin-1, General Punctuation and CJK blocks. */
const SEPARATOR_PATTERN = /[ -/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u3001\u3002\u3008-\u3011]+/g;
const PADDED_NUMBER_LENGTH = 10;

/** In "A Is for Alibi" and "A to Z", the first word is a letter and not an article. */
const LEADING_ARTICLE_PATTERN = /^(the|an|a(?! is | to z)) /;
/** The suffix that Goodreads adds to a title, as in "(Earthsea Cycle, #2)". */
const SERIES_PATTERN = /\(([^()#]+#[\d.]+)[^()]*\)$/;

const SURNAME_PARTICLES = new Set(['le', 'la', 'du', 'van', 'der', 'den', 'st']);
const NAME_SUFFIX_PATTERN = / (jr|sr|ii|iii|iv|ph ?d|m ?d|et al)$/;
/** The text before a co-author. "Jacob and Wilhelm Grimm" has no match, as they share a surname. */
const FIRST_AUTHOR_PATTERN = /^[^ ,;(]+ [^,;(]+?(?= (and|with|&) )|^[^,;(]+(?=[,;(])/;

function normalizeLetters(text: string): string {
  // Unicode normalisation is a native call on Hermes, and printable ASCII does not need it.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return normalizeForSearch(text).replace(
    /[æðđıłøœßþ]/g,
    (letter) => ASCII_SPELLINGS[letter] ?? letter,
  );
}

/** Returns the words of `text` in lower case and without accents, separated by single spaces. */
export function normalizeWords(text: string): string {
  return normalizeLetters(text)
    .replace(INNER_PUNCTUATION_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/** Ignores a leading English article, and pads numbers so that "Book 2" precedes "Book 10". */
export function getTitleKey(title: string): string {
  return normalizeWords(title)
    .replace(LEADING_ARTICLE_PATTERN, '')
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
}

/** Like `getTitleKey`, but a title with a series suffix sorts by the series' name and number. */
export function getSeriesKey(title: string): string {
  return getTitleKey(SERIES_PATTERN.exec(title)?.[1] ?? title);
}

/** Returns the first author's surname, and the other words of `author`. */
export function getAuthorKey(author: string): [surname: string, otherNames: string] {
  const firstAuthor = FIRST_AUTHOR_PATTERN.exec(author)?.[0] ?? author;
  // A hyphenated surname is one name, and sorts by its first part.
  const names = normalizeWords(firstAuthor.replace(/-/g, ''))
    .replace(NAME_SUFFIX_PATTERN, '')
    .split(' ');
  let surnameIndex = names.length - 1;
  while (SURNAME_PARTICLES.has(names[surnameIndex - 1] ?? '')) surnameIndex--;

  const remainingText = normalizeWords(author.slice(firstAuthor.length));
  const otherNames = [...names.slice(0, surnameIndex), remainingText].join(' ').trim();
  return [names.slice(surnameIndex).join(''), otherNames];
}
