import { z } from 'zod';

/** A client-supplied id that is safe as one Firestore path segment. */
export const documentIdSchema = z.string().regex(/^(?!__)[\w-]{1,200}$/);
