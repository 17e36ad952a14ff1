import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const HASH_LENGTH = 12;

export function hashValues(values: Iterable<string | Uint8Array>): string {
  const hash = createHash('sha256');
  for (const value of values) hash.update(value).update('\0');
  return hash.digest('hex').slice(0, HASH_LENGTH);
}

function listFileNames(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => !name.endsWith('.test.ts') && statSync(join(directory, name)).isFile())
    .sort();
}

/** Hashes content, so that every checkout of one commit has the same fingerprint. */
export function fingerprintProjectDirectory(directory: string): string {
  return hashValues(
    listFileNames(directory).flatMap((name) => [name, readFileSync(join(directory, name))]),
  );
}

/** Hashes sizes and modification times, because a source can be several gigabytes. */
export function fingerprintSourceDirectory(directory: string): string {
  return hashValues(
    listFileNames(directory).map((name) => {
      const { size, mtimeMs } = statSync(join(directory, name));
      return `${name} ${size} ${mtimeMs}`;
    }),
  );
}
