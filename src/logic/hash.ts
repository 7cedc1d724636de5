/** Returns the 32-bit FNV-1a hash of `text`. Stored books depend on it for their binding. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns the element of `options` that `seed` selects; the same seed gives the same element. */
export function selectBySeed<Option>(options: readonly Option[], seed: string): Option {
  // The low bits of FNV-1a are poorly mixed.
  const option = options[(hashText(seed) >>> 8) % options.length];
  if (option === undefined) throw new RangeError('options is empty');
  return option;
}
