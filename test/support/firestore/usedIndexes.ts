import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY } from '../../../dev/runner/paths';

/** One file for each test file, because Jest runs them in separate processes. */
const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'used-indexes');

export function saveUsedIndexNames(testPath: string, indexNames: readonly string[]): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const fileName = path.relative(process.cwd(), testPath).replaceAll(path.sep, '-');
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${fileName}.txt`), indexNames.join('\n'));
}

/** Returns the indexes that the latest run of each backend test file used. */
export function readUsedIndexNames(): string[] {
  return readdirSync(OUTPUT_DIRECTORY).flatMap((fileName) =>
    readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8').split('\n'),
  );
}
