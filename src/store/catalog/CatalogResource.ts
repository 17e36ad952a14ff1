import {
  CATALOG_FORMAT_VERSION,
  type CatalogDownloadName,
  type CatalogManifest,
} from '@sorrel/domain';

import { getApiFailure } from '@/services/api/apiFailure';
import type { CrashReporter } from '@/services/crashReporter/CrashReporter';
import type { FileStorage } from '@/services/fileStorage/FileStorage';

import { DownloadFiles } from './DownloadFiles';

/** `offline` and `failed` mean that no version is stored. A failed update leaves it `ready`. */
export type CatalogStatus = 'loading' | 'downloading' | 'ready' | 'offline' | 'failed';

export interface CatalogResourceState<Value> {
  status: CatalogStatus;
  /** The downloaded share, from 0 to 1. */
  progress: number;
  value: Value | undefined;
}

export interface CatalogResourceOptions<Value> {
  downloadName: CatalogDownloadName;
  fileStorage: FileStorage;
  crashReporter: CrashReporter;
  fetchManifest: () => Promise<CatalogManifest>;
  fetchFile: (file: {
    downloadName: CatalogDownloadName;
    version: string;
    fileName: string;
  }) => Promise<string>;
  parseFiles: (
    fileNames: readonly string[],
    readFile: (fileName: string) => Promise<string>,
  ) => Promise<Value>;
}

/** One download: `update` keeps its files current, and `load` parses them when a screen needs them. */
export class CatalogResource<Value> {
  private readonly files: DownloadFiles;
  private readonly listeners = new Set<() => void>();
  private state: CatalogResourceState<Value> = { status: 'loading', progress: 0, value: undefined };
  private loadedVersion: string | undefined;
  private firstLoad: Promise<void> | undefined;
  private runningUpdate: Promise<void> | undefined;
  private isStorageEmpty = false;

  constructor(private readonly options: CatalogResourceOptions<Value>) {
    this.files = new DownloadFiles(options.fileStorage, options.downloadName);
  }

  getState = (): CatalogResourceState<Value> => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Parses the stored version, or downloads one when there is none. Never rejects. */
  async load(): Promise<void> {
    await (this.firstLoad ??= this.loadInstalled());
    if (this.state.value !== undefined) return;
    this.isStorageEmpty = true;
    await this.update();
  }

  /** Downloads the server's version unless it is stored. Concurrent calls share one run. */
  update(): Promise<void> {
    this.setEmptyStatus('downloading');
    return (this.runningUpdate ??= this.runUpdate().finally(() => {
      this.runningUpdate = undefined;
    }));
  }

  private async runUpdate(): Promise<void> {
    try {
      const version = await this.installLatest();
      if (this.firstLoad) {
        await this.firstLoad;
        if (this.loadedVersion !== version) await this.loadInstalled();
        this.setEmptyStatus('failed');
      }
      await this.files.removeOtherVersions(version);
    } catch (error) {
      this.setEmptyStatus(getApiFailure(error).kind === 'offline' ? 'offline' : 'failed');
    }
  }

  private async installLatest(): Promise<string> {
    const { downloadName, fetchManifest, fetchFile } = this.options;
    const download = (await fetchManifest()).downloads[downloadName];
    const { formatVersion, version } = download;
    if (formatVersion !== CATALOG_FORMAT_VERSION) {
      throw new Error(`formatVersion must be ${CATALOG_FORMAT_VERSION}, received ${formatVersion}`);
    }
    if ((await this.files.readInstalled())?.version !== version) {
      await this.files.install(
        download,
        (fileName) => fetchFile({ downloadName, version, fileName }),
        (progress) => this.setState({ progress }),
      );
    }
    return version;
  }

  /** Damaged files are removed, so that the next update downloads them again. */
  private async loadInstalled(): Promise<void> {
    const { parseFiles, crashReporter } = this.options;
    try {
      const installed = await this.files.readInstalled();
      if (!installed) return;
      const value = await parseFiles(installed.fileNames, (fileName) =>
        this.files.readFile(installed.version, fileName),
      );
      this.loadedVersion = installed.version;
      this.setState({ status: 'ready', value });
    } catch (error) {
      crashReporter.recordError(error);
      await this.files.removeAll().catch((cause: unknown) => crashReporter.recordError(cause));
    }
  }

  /** The progress of an update is shown only while there is nothing to search. */
  private setEmptyStatus(status: CatalogStatus): void {
    if (this.isStorageEmpty && this.state.value === undefined) this.setState({ status });
  }

  private setState(changes: Partial<CatalogResourceState<Value>>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }
}
