import type { FileStorage } from '@/services/fileStorage/FileStorage';

async function readStoredValue<Value>(
  fileStorage: FileStorage,
  path: string,
): Promise<Value | null> {
  try {
    return JSON.parse((await fileStorage.readText(path)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

/**
 * Returns the value stored at `path` at once, and refreshes the file for the next call. Without a
 * stored value it waits for `fetchValue`. The file is a cache, so a failed write is not an error.
 */
export async function readThroughFile<Value>(
  fileStorage: FileStorage,
  path: string,
  fetchValue: () => Promise<Value>,
): Promise<Value> {
  async function refreshFile(): Promise<Value> {
    const value = await fetchValue();
    await fileStorage.writeText(path, JSON.stringify(value)).catch(() => undefined);
    return value;
  }

  const storedValue = await readStoredValue<Value>(fileStorage, path);
  if (storedValue === null) return refreshFile();
  refreshFile().catch(() => undefined);
  return storedValue;
}
