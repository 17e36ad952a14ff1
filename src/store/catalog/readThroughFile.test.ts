import { InMemoryFileStorage } from '../../../dev/services/InMemoryFileStorage';
import { readThroughFile } from './readThroughFile';

const PATH = 'menus/diner.json';
const rejectAsOffline = (): Promise<string> => Promise.reject(new Error('offline'));

test('returns a value offline once it has been fetched', async () => {
  const fileStorage = new InMemoryFileStorage();
  await readThroughFile(fileStorage, PATH, async () => 'menu');
  expect(await readThroughFile(fileStorage, PATH, rejectAsOffline)).toBe('menu');
});

test('rejects offline when nothing is stored', async () => {
  await expect(readThroughFile(new InMemoryFileStorage(), PATH, rejectAsOffline)).rejects.toThrow(
    'offline',
  );
});

test('refreshes the stored value for the next call', async () => {
  const fileStorage = new InMemoryFileStorage();
  await readThroughFile(fileStorage, PATH, async () => 'old menu');
  await readThroughFile(fileStorage, PATH, async () => 'new menu');
  expect(await readThroughFile(fileStorage, PATH, rejectAsOffline)).toBe('new menu');
});

test('replaces a damaged file', async () => {
  const fileStorage = new InMemoryFileStorage();
  await fileStorage.writeText(PATH, '{"trunc');
  expect(await readThroughFile(fileStorage, PATH, async () => 'menu')).toBe('menu');
});
