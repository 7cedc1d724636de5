export type DeepLink = { kind: 'book'; bookId: string } | { kind: 'upgrade' } | { kind: 'shelf' };

const BOOK_URL_PATTERN = /^spinery:\/\/book\/([^/?#]+)\/?(?:[?#].*)?$/i;
const UPGRADE_URL_PATTERN = /^spinery:\/\/upgrade\/?(?:[?#].*)?$/i;

/** Returns null when `encodedText` has an invalid percent escape. */
function decodePathSegment(encodedText: string): string | null {
  try {
    return decodeURIComponent(encodedText);
  } catch {
    return null;
  }
}

/** An unknown or malformed `url` is a link to the shelf. */
export function parseDeepLink(url: string): DeepLink {
  if (UPGRADE_URL_PATTERN.test(url)) return { kind: 'upgrade' };
  const encodedId = BOOK_URL_PATTERN.exec(url)?.[1];
  const bookId = encodedId === undefined ? null : decodePathSegment(encodedId);
  return bookId === null ? { kind: 'shelf' } : { kind: 'book', bookId };
}
