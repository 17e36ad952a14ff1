import { Directory, File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';

import type { FileStorage } from './FileStorage';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

/**
 * Fills a temporary file and moves it to `path`. The move deletes the previous file first, so a kill
 * can leave `path` absent but never partial. The system clears abandoned cache files.
 */
async function replaceFile(
  path: string,
  fill: (temporaryFile: File) => Promise<void> | void,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, createUuid());
  const file = getFile(path);
  try {
    await fill(temporaryFile);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(file, { overwrite: true });
  } catch (error) {
    // On a full device, a partial file would hold the space that the diary needs.
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
}

export const expoFileStorage: FileStorage = {
  exists: async (path) => getFile(path).exists,

  async list(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  async readBase64(path) {
    const file = getFile(path);
    return file.exists ? file.base64() : null;
  },

  async readBytes(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },

  writeText: (path, text) => replaceFile(path, (temporaryFile) => temporaryFile.write(text)),

  appendText: async (path, text) => getFile(path).write(text, { append: true }),

  appendBytes: async (path, bytes) => getFile(path).write(bytes, { append: true }),

  importFile: (path, sourceUri) =>
    replaceFile(path, (temporaryFile) => new File(sourceUri).copy(temporaryFile)),

  getUri: async (path) => getFile(path).uri,

  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },
};
