/** Terminal punctuation, a spaced ellipsis included, with the closing marks that follow it. */
const SPACED_TERMINATOR_PATTERN = /[.!?…।॥]+(?: \.)*(?:[”“’"'»«)\]]| »)*(?= )/;
/** Chinese and Japanese put no space after a sentence, so a straight quote is ambiguous. */
const UNSPACED_TERMINATOR_PATTERN = /[。！？]+[」』”’）]*/;
const TERMINATOR_PATTERN = new RegExp(
  `${SPACED_TERMINATOR_PATTERN.source}|${UNSPACED_TERMINATOR_PATTERN.source}`,
  'g',
);

const TITLE_PATTERN =
  /^(Mrs?|Ms|Messrs|Dr|Prof|Rev|Fr|St|Mt|Hon|Capt|Col|Gen|Lt|Sgt|Mme|Mlle|Sra?|MRS?|DR)$/;
const CONNECTIVE_PATTERN = /^(e\.g|i\.e|cf|viz|vs)$/i;
const NUMBER_LABEL_PATTERN = /^(no|pp?|vol|ch|fig|ca?)$/i;
const INITIAL_PATTERN = /(^|\.)\p{Lu}$/u;

/** Returns whether a full stop between `textBefore` and `textAfter` marks an abbreviation. */
function isAbbreviation(textBefore: string, textAfter: string): boolean {
  const word = textBefore.replace(/^.*[\s—–]/, '').replace(/^\p{P}+/u, '');
  // "I" is the pronoun unless it is next to another initial.
  if (word === 'I') return /^\p{Lu}\./u.test(textAfter) || /\p{Lu}\. I$/u.test(textBefore);
  if (NUMBER_LABEL_PATTERN.test(word) && /^\d/.test(textAfter)) return true;
  return [TITLE_PATTERN, CONNECTIVE_PATTERN, INITIAL_PATTERN].some((pattern) => pattern.test(word));
}

function isSentenceEnd(textBefore: string, terminator: string, textAfter: string): boolean {
  const continuesInLowerCase = /^[\p{P} ]*\p{Ll}/u.test(textAfter);
  const continuesWithQuotativeParticle = /[」』]$/.test(terminator) && /^[とっ]/.test(textAfter);
  if (continuesInLowerCase || continuesWithQuotativeParticle) return false;
  return terminator !== '.' || !isAbbreviation(textBefore, textAfter);
}

/** Splits `paragraph`, whose whitespace is collapsed. A fragment at either end is a sentence. */
export function splitSentences(paragraph: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const match of paragraph.matchAll(TERMINATOR_PATTERN)) {
    const endIndex = match.index + match[0].length;
    const textBefore = paragraph.slice(startIndex, match.index);
    if (isSentenceEnd(textBefore, match[0], paragraph.slice(endIndex).trimStart())) {
      sentences.push(paragraph.slice(startIndex, endIndex).trim());
      startIndex = endIndex;
    }
  }
  const remainder = paragraph.slice(startIndex).trim();
  return remainder === '' ? sentences : [...sentences, remainder];
}
