import type { FileStorage } from '@/services/fileStorage/FileStorage';

import { listChildNames, listPathsAtOrUnder } from '../services/filePaths';

function openCache(): Promise<Cache> {
  return caches.open('sorrel-files');
}

async function readFile(path: string): Promise<Response | undefined> {
  return (await openCache()).match(`/${path}`);
}

async function writeFile(path: string, content: string | Blob): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(content));
}

async function appendToFile(path: string, content: BlobPart): Promise<void> {
  await writeFile(path, new Blob([(await (await readFile(path))?.blob()) ?? '', content]));
}

async function listPaths(): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
}

/** Stores files with the browser's Cache API, which survives a reload and has room for the catalog. */
export const browserFileStorage: FileStorage = {
  exists: async (path) => (await readFile(path)) !== undefined,

  list: async (directory) => listChildNames(await listPaths(), directory),

  readText: async (path) => (await readFile(path))?.text() ?? null,

  async readBase64(path) {
    const buffer = await (await readFile(path))?.arrayBuffer();
    if (!buffer) return null;
    return btoa(Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte)).join(''));
  },

  readBytes: async (path) => (await readFile(path))?.bytes() ?? null,

  writeText: writeFile,

  appendText: appendToFile,

  appendBytes: appendToFile,

  importFile: async (path, sourceUri) => writeFile(path, await (await fetch(sourceUri)).blob()),

  getUri: async (path) => URL.createObjectURL((await (await readFile(path))?.blob()) ?? new Blob()),

  async remove(path) {
    const cache = await openCache();
    const filePaths = listPathsAtOrUnder(await listPaths(), path);
    await Promise.all(filePaths.map((filePath) => cache.delete(`/${filePath}`)));
  },
};
