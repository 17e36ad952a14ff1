import { createHash } from 'node:crypto';

/** Returns a deterministic document id that contains none of `parts`. */
export function hashParts(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}
