import * as z from 'zod';

/** One Firestore path segment. Excludes `/`, `.` and the reserved `__name__` form. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
