import { Timestamp } from 'firebase/firestore/lite';
import type { QueryDocumentSnapshot } from 'firebase/firestore/lite';

/** The fields of `snapshot` and its `id`, with timestamps as epoch milliseconds. */
export function toPlainDocument<Document>(snapshot: QueryDocumentSnapshot): Document {
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}
