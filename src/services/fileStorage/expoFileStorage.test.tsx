import { File, Paths } from 'expo-file-system';

import { expoFileStorage as files } from './expoFileStorage';

// The library's JavaScript runs against the in-memory native module that it ships for Jest.
afterEach(async () => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

test('a write creates its directories and replaces the previous text', async () => {
  await files.writeText('catalog/v1/foods.json', 'cream');
  await files.writeText('catalog/v1/foods.json', 'crème');
  expect(await files.readText('catalog/v1/foods.json')).toBe('crème');
});

test('an absent path reads as empty and can be removed', async () => {
  await files.remove('absent');
  expect(await files.exists('absent')).toBe(false);
  expect(await files.list('absent')).toEqual([]);
  expect(await files.readText('absent')).toBeNull();
  expect(await files.readBase64('absent')).toBeNull();
});

test('an imported file is a copy of its source', async () => {
  const source = new File(Paths.cache, 'camera.jpg');
  source.write('photo');
  await files.importFile('photos/ana/1.jpg', source.uri);
  source.delete();
  expect(await files.readBase64('photos/ana/1.jpg')).toBe(btoa('photo'));
});

test('appended bytes read back unchanged', async () => {
  await files.writeText('photos.zip', '');
  await files.appendBytes('photos.zip', Uint8Array.of(0, 255));
  await files.appendBytes('photos.zip', Uint8Array.of(128));
  expect(await files.readBytes('photos.zip')).toEqual(Uint8Array.of(0, 255, 128));
});

test('the empty path lists the root', async () => {
  await files.writeText('photos/ana/1.jpg', 'photo');
  expect(await files.list('')).toEqual(['photos']);
});

test.each(['photos/ana', 'photos/ana/1.jpg'])('removing %s leaves other files', async (path) => {
  await files.writeText('photos/ana/1.jpg', 'photo');
  await files.writeText('photos/ben/2.jpg', 'photo');
  await files.remove(path);
  expect(await files.exists('photos/ana/1.jpg')).toBe(false);
  expect(await files.exists('photos/ben/2.jpg')).toBe(true);
});

test('a write to full storage keeps the previous text and leaves no partial file', async () => {
  await files.writeText('menu.json', 'previous');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.create();
    throw new Error('no space left on device');
  });
  await expect(files.writeText('menu.json', 'next')).rejects.toThrow('no space left');
  expect(await files.readText('menu.json')).toBe('previous');
  expect(Paths.cache.list()).toEqual([]);
});
