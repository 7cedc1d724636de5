import { collapseWhitespace } from '@/logic/text';

/** Han, kana and full-width punctuation. Korean is written with spaces and is not included. */
const UNSPACED_SCRIPT_PATTERN = /[\p{Script=Han}\u3001-\u30FF\uFF01-\uFF9F]/u;
const QUOTATION_MARK_PATTERN = /[“”‘’"']/g;
/** Words that start a hyphenated compound far more often than a longer word. */
const COMPOUND_PREFIX_PATTERN =
  /\b(half|self|well|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)$/i;

/** Returns whether a line-end hyphen between `head` and `tail` is part of the spelling. */
function isCompoundHyphen(head: string, tail: string): boolean {
  return (
    head.includes('-') ||
    /^\p{L}+-\p{L}/u.test(tail) ||
    COMPOUND_PREFIX_PATTERN.test(head) ||
    /\d$/.test(head) ||
    /^\d/.test(tail) ||
    /\p{Lu}$/u.test(head) !== /^\p{Lu}/u.test(tail)
  );
}

function isUnspacedBoundary(lastWord: string, nextLine: string): boolean {
  const lastCharacter = [...lastWord.replace(QUOTATION_MARK_PATTERN, '')].at(-1) ?? '';
  const [nextCharacter = ''] = nextLine.replace(QUOTATION_MARK_PATTERN, '');
  return UNSPACED_SCRIPT_PATTERN.test(lastCharacter + nextCharacter);
}

/** Appends `line` to `text` as if the line break between them had not been printed. */
export function appendLine(text: string, line: string): string {
  if (text === '' || line === '') return text + line;
  const lastWord = text.slice(text.lastIndexOf(' ') + 1);
  if (/[\p{L}\d][-\u00AD\u2010]$/u.test(lastWord)) {
    return (isCompoundHyphen(lastWord.slice(0, -1), line) ? text : text.slice(0, -1)) + line;
  }
  const endsWithUnspacedDash = /.[—–]$/.test(lastWord);
  return endsWithUnspacedDash || isUnspacedBoundary(lastWord, line)
    ? text + line
    : `${text} ${line}`;
}

/** Joins printed lines into running text: ["cen-", "tury"] → "century". */
export function joinLines(lines: readonly string[]): string {
  return lines.map(collapseWhitespace).reduce(appendLine, '');
}
