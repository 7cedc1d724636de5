interface Identified {
  id: string;
}

export function findRecord<Item extends Identified>(
  records: readonly Item[],
  id: string,
): Item | undefined {
  return records.find((record) => record.id === id);
}

/** Like `findRecord`, but throws when no record has `id`. */
export function getRecord<Item extends Identified>(records: readonly Item[], id: string): Item {
  const record = findRecord(records, id);
  if (record === undefined) throw new Error(`no record has id "${id}"`);
  return record;
}

/** Returns `records` with `replacement` at the index of the record that has its id. */
export function replaceRecord<Item extends Identified>(
  records: readonly Item[],
  replacement: Item,
): Item[] {
  return records.map((record) => (record.id === replacement.id ? replacement : record));
}

/** Returns `records` itself when nothing matches, so that the table is not written again. */
export function removeRecords<Item>(
  records: readonly Item[],
  shouldRemove: (record: Item) => boolean,
): readonly Item[] {
  const remainingRecords = records.filter((record) => !shouldRemove(record));
  return remainingRecords.length === records.length ? records : remainingRecords;
}
