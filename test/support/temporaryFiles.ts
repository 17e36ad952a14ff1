import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories: string[] = [];

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true });
});

/** Returns a new directory with `files`, by relative path. It is removed after the test file. */
export function createTemporaryDirectory(files: Record<string, string | Buffer> = {}): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'sorrel-test-'));
  directories.push(directory);
  for (const [relativePath, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, relativePath)), { recursive: true });
    writeFileSync(path.join(directory, relativePath), content);
  }
  return directory;
}
