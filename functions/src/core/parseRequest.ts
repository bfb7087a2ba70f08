import { HttpsError } from 'firebase-functions/https';
import type * as z from 'zod';

/** Throws `invalid-argument` with the path of the first field that does not match `schema`. */
export function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(JSON.parse(JSON.stringify(data ?? {}, normalizeValue)));
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  throw new HttpsError('invalid-argument', `${path.join('.') || 'request'}: ${message}`);
}

function normalizeValue(_key: string, value: unknown): unknown {
  // Firestore cannot store a lone surrogate, which remains when a length limit splits an emoji.
  if (typeof value === 'string') return value.toWellFormed();
  // Firebase's client SDK sends an undefined field as null.
  return value ?? undefined;
}
