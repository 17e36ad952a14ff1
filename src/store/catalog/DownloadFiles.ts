import {
  CATALOG_FORMAT_VERSION,
  type CatalogDownload,
  type CatalogDownloadName,
  catalogDownloadSchema,
} from '@sorrel/domain';

import type { FileStorage } from '@/services/fileStorage/FileStorage';

export const CATALOG_DIRECTORY = `catalog/v${CATALOG_FORMAT_VERSION}`;
/** Written last, so that it only ever names a version whose files are all present. */
const INSTALLED_FILE_NAME = 'installed.json';

/** The stored files of one download, in one directory a version. */
export class DownloadFiles {
  private readonly directory: string;

  constructor(
    private readonly fileStorage: FileStorage,
    downloadName: CatalogDownloadName,
  ) {
    this.directory = `${CATALOG_DIRECTORY}/${downloadName}`;
  }

  /** Returns `null` when no version is complete or its record is unreadable. */
  async readInstalled(): Promise<CatalogDownload | null> {
    const text = await this.fileStorage.readText(`${this.directory}/${INSTALLED_FILE_NAME}`);
    try {
      return catalogDownloadSchema.parse(JSON.parse(text ?? ''));
    } catch {
      return null;
    }
  }

  async readFile(version: string, fileName: string): Promise<string> {
    const path = `${this.directory}/${version}/${fileName}`;
    const text = await this.fileStorage.readText(path);
    if (text === null) throw new Error(`the installed catalog has no file at "${path}"`);
    return text;
  }

  /** Fetches the files that an interrupted attempt has not stored yet, then switches to them. */
  async install(
    download: CatalogDownload,
    fetchFile: (fileName: string) => Promise<string>,
    onProgress: (progress: number) => void,
  ): Promise<void> {
    for (const [fileIndex, fileName] of download.fileNames.entries()) {
      const path = `${this.directory}/${download.version}/${fileName}`;
      if (!(await this.fileStorage.exists(path))) {
        await this.fileStorage.writeText(path, await fetchFile(fileName));
      }
      onProgress((fileIndex + 1) / download.fileNames.length);
    }
    const installedPath = `${this.directory}/${INSTALLED_FILE_NAME}`;
    await this.fileStorage.writeText(installedPath, JSON.stringify(download));
  }

  async removeOtherVersions(version: string): Promise<void> {
    for (const name of await this.fileStorage.list(this.directory)) {
      if (name !== version && name !== INSTALLED_FILE_NAME) {
        await this.fileStorage.remove(`${this.directory}/${name}`);
      }
    }
  }

  removeAll(): Promise<void> {
    return this.fileStorage.remove(this.directory);
  }
}
