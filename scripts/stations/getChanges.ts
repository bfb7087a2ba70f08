import type { StoredStation } from './matchStations';
import type { ImportedStation } from './parseStation';

/** The values of `imported` that differ from `stored`, except in fields that a moderator set. */
export function getChanges(
  imported: ImportedStation,
  stored: StoredStation,
): Partial<ImportedStation> {
  const lockedFields = new Set<string>(stored.moderatedFields);
  // A moderator's latitude with the file's longitude would be a third, wrong position.
  if (lockedFields.has('lat') || lockedFields.has('lng')) lockedFields.add('lat').add('lng');

  const fields = Object.keys(imported) as (keyof ImportedStation)[];
  return Object.fromEntries(
    fields
      .filter((field) => imported[field] !== undefined && imported[field] !== stored[field])
      .filter((field) => !lockedFields.has(field))
      .map((field) => [field, imported[field]]),
  );
}
