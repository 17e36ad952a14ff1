import type { FileStorage } from '@/services/fileStorage/FileStorage';

import { listChildNames, listPathsAtOrUnder } from './filePaths';

const DATA_URI_PREFIX = /^data:[^,]*;base64,/;

/** Holds text files as text and binary files as `data:` URIs. */
export class InMemoryFileStorage implements FileStorage {
  readonly files = new Map<string, string>();

  async exists(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async list(directory: string): Promise<string[]> {
    return listChildNames(this.files.keys(), directory);
  }

  async readText(path: string): Promise<string | null> {
    return this.files.get(path) ?? null;
  }

  async readBase64(path: string): Promise<string | null> {
    return this.files.get(path)?.replace(DATA_URI_PREFIX, '') ?? null;
  }

  async readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
    const base64 = await this.readBase64(path);
    return base64 === null ? null : Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  }

  async writeText(path: string, text: string): Promise<void> {
    this.files.set(path, text);
  }

  async appendText(path: string, text: string): Promise<void> {
    this.files.set(path, (this.files.get(path) ?? '') + text);
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
    const previousText = atob((await this.readBase64(path)) ?? '');
    this.files.set(path, `data:;base64,${btoa(previousText + binaryText)}`);
  }

  async importFile(path: string, sourceUri: string): Promise<void> {
    if (!DATA_URI_PREFIX.test(sourceUri)) {
      throw new Error(`sourceUri must be a base64 data URI, received "${sourceUri}"`);
    }
    this.files.set(path, sourceUri);
  }

  async getUri(path: string): Promise<string> {
    const content = this.files.get(path) ?? '';
    return DATA_URI_PREFIX.test(content) ? content : `memory://${path}`;
  }

  async remove(path: string): Promise<void> {
    for (const filePath of listPathsAtOrUnder(this.files.keys(), path)) this.files.delete(filePath);
  }
}
