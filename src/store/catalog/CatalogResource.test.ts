import { CATALOG_FORMAT_VERSION, type CatalogManifest } from '@sorrel/domain';

import { FakeCrashReporter } from '../../../dev/services/FakeCrashReporter';
import { InMemoryFileStorage } from '../../../dev/services/InMemoryFileStorage';
import { CatalogResource } from './CatalogResource';

const FILE_NAMES = ['first.json', 'second.json'];

class FakeCatalogServer {
  version = 'v1';
  formatVersion = CATALOG_FORMAT_VERSION;
  /** Requests fail as offline once this many have been answered. */
  remainingRequestCount = Infinity;
  readonly fetchedFiles: string[] = [];

  fetchManifest = async (): Promise<CatalogManifest> => {
    this.countRequest();
    const { version, formatVersion } = this;
    const download = { version, formatVersion, fileNames: FILE_NAMES };
    return { tier: 'core', sources: [], downloads: { foods: download, recipes: download } };
  };

  fetchFile = async ({ version, fileName }: { version: string; fileName: string }) => {
    this.countRequest();
    this.fetchedFiles.push(`${version}/${fileName}`);
    return JSON.stringify(version);
  };

  private countRequest(): void {
    if (this.remainingRequestCount-- <= 0) throw Object.assign(new Error(), { kind: 'offline' });
  }
}

let server: FakeCatalogServer;
let fileStorage: InMemoryFileStorage;

/** A new resource on the same storage is a restart of the app. */
function createResource(): CatalogResource<string[]> {
  return new CatalogResource({
    downloadName: 'foods',
    fileStorage,
    crashReporter: new FakeCrashReporter(),
    fetchManifest: server.fetchManifest,
    fetchFile: server.fetchFile,
    parseFiles: (fileNames, readFile) =>
      Promise.all(fileNames.map(async (name) => JSON.parse(await readFile(name)) as string)),
  });
}

async function loadResource(): Promise<CatalogResource<string[]>> {
  const resource = createResource();
  await resource.load();
  return resource;
}

beforeEach(() => {
  server = new FakeCatalogServer();
  fileStorage = new InMemoryFileStorage();
});

test('reports the first download, then is ready', async () => {
  const resource = createResource();
  const statuses = new Set([resource.getState().status]);
  resource.subscribe(() => statuses.add(resource.getState().status));
  await resource.load();
  expect([...statuses]).toEqual(['loading', 'downloading', 'ready']);
});

test('downloads each file once, across concurrent callers and restarts', async () => {
  const resource = createResource();
  await Promise.all([resource.update(), resource.load(), resource.load()]);
  await createResource().update();
  expect(server.fetchedFiles).toEqual(['v1/first.json', 'v1/second.json']);
});

test('parses nothing until a screen loads it', async () => {
  const resource = createResource();
  await resource.update();
  expect(resource.getState().value).toBeUndefined();
});

test('loads the stored version offline', async () => {
  await loadResource();
  server.remainingRequestCount = 0;
  expect((await loadResource()).getState()).toMatchObject({ status: 'ready', value: ['v1', 'v1'] });
});

test('is offline after an interrupted first download, and resumes it', async () => {
  server.remainingRequestCount = 2;
  const resource = await loadResource();
  expect(resource.getState()).toMatchObject({ status: 'offline', value: undefined });

  server.remainingRequestCount = Infinity;
  await resource.load();
  expect(resource.getState().status).toBe('ready');
  expect(server.fetchedFiles).toEqual(['v1/first.json', 'v1/second.json']);
});

test('keeps the whole old version when an update is interrupted', async () => {
  const resource = await loadResource();
  server.version = 'v2';
  server.remainingRequestCount = 2;
  await resource.update();
  expect(resource.getState().status).toBe('ready');
  expect((await loadResource()).getState().value).toEqual(['v1', 'v1']);
});

test('switches to a new version and removes the old files', async () => {
  const resource = await loadResource();
  server.version = 'v2';
  await resource.update();
  expect(resource.getState().value).toEqual(['v2', 'v2']);
  expect([...fileStorage.files.keys()].filter((path) => path.includes('foods/v1'))).toEqual([]);
});

test('downloads damaged files again', async () => {
  await loadResource();
  const [firstPath = ''] = fileStorage.files.keys();
  fileStorage.files.set(firstPath, '"trunc');
  expect((await loadResource()).getState().value).toEqual(['v1', 'v1']);
});

test('fails when the storage is full', async () => {
  fileStorage.writeText = () => Promise.reject(new Error('no space left on device'));
  expect((await loadResource()).getState().status).toBe('failed');
});

test('keeps its version when the server has a format that it cannot read', async () => {
  const resource = await loadResource();
  server.version = 'v2';
  server.formatVersion++;
  await resource.update();
  expect(resource.getState()).toMatchObject({ status: 'ready', value: ['v1', 'v1'] });
});
