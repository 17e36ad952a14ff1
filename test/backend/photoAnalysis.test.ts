import { MAX_DAILY_PHOTO_ANALYSES, MAX_PHOTO_UPLOAD_BYTES } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import sharp from 'sharp';

import { FakeMealPhotoAnalyzer } from '../../dev/functions/services/FakeMealPhotoAnalyzer';
import { SAMPLE_IMAGE } from '../../dev/services/FakeImageService';
import { AnalyzerError } from '../../functions/src/photoAnalysis/MealPhotoAnalyzer';
import { appRouter } from '../../functions/src/router';
import { createTestBackend, type TestUser } from '../support/backend';

const backend = createTestBackend();
const analyzer = backend.services.photoAnalyzer;
const INPUT = { photo: SAMPLE_IMAGE.base64, cuisines: [], consentedRecipient: analyzer.recipient };
const BROCCOLI = {
  name: 'broccoli',
  grams: 200,
  kcal: 60,
  protein: 5,
  fat: 1,
  carbs: 10,
  confidence: 0.9,
};

let member: TestUser;

beforeEach(async () => {
  member = await backend.createTestUser();
  analyzer.result = new FakeMealPhotoAnalyzer().result;
  analyzer.lastPhoto = undefined;
});

afterAll(() => backend.close());

async function analyzeItem(item: typeof BROCCOLI) {
  analyzer.result = [item];
  return (await member.api.photoAnalysis.analyze(INPUT)).items[0];
}

async function analyzePhotos(photoCount: number) {
  for (let index = 0; index < photoCount; index += 1) await member.api.photoAnalysis.analyze(INPUT);
}

describe('nutrients', () => {
  test('come from a matching catalog food, for the estimated grams', async () => {
    const catalogFood = await backend.services.catalog.matchGenericFood('broccoli');

    expect(await analyzeItem(BROCCOLI)).toMatchObject({
      grams: 200,
      kcal: 2 * (catalogFood?.nutrients.kcal ?? NaN),
      catalogFood,
    });
  });

  test('keep their estimated values when the name matches a food of very different energy', async () => {
    const item = { ...BROCCOLI, kcal: 400, fat: 38 };

    expect(await analyzeItem(item)).toEqual(item);
  });

  test('that disagree with their calories get a low confidence', async () => {
    const item = await analyzeItem({ ...BROCCOLI, name: 'Zzyzx stew', kcal: 900 });

    expect(item?.confidence).toBeLessThan(0.5);
  });
});

test('the analyzer receives the cuisines', async () => {
  await member.api.photoAnalysis.analyze({ ...INPUT, cuisines: ['indian'] });

  expect(analyzer.lastPhoto?.cuisines).toEqual(['indian']);
});

test('the analyzer receives a downsized photo without location data', async () => {
  const image = await sharp({
    create: { width: 3000, height: 1500, channels: 3, background: 'red' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

  await member.api.photoAnalysis.analyze({ ...INPUT, photo: image.toString('base64') });

  const { width, exif } = await sharp(analyzer.lastPhoto?.jpeg).metadata();
  expect({ width, exif }).toEqual({ width: 1024, exif: undefined });
});

test.each([
  ['consent_required', { consentedRecipient: 'an earlier recipient' }],
  ['photo_too_large', { photo: Buffer.alloc(MAX_PHOTO_UPLOAD_BYTES + 1).toString('base64') }],
  ['photo_invalid', { photo: Buffer.from('not an image').toString('base64') }],
])('refuses with %s before the analyzer is called', async (reason, changes) => {
  await expect(member.api.photoAnalysis.analyze({ ...INPUT, ...changes })).rejects.toMatchObject({
    reason,
  });
  expect(analyzer.lastPhoto).toBeUndefined();
});

test('refuses an anonymous caller', async () => {
  await expect(backend.createCaller().photoAnalysis.analyze(INPUT)).rejects.toMatchObject({
    code: 'UNAUTHORIZED',
  });
});

test('a deployment without an endpoint has no recipient and refuses with not_configured', async () => {
  const services = { ...backend.services, photoAnalyzer: undefined };
  const api = appRouter.createCaller({
    ...backend,
    services,
    idToken: member.idToken,
    clientIp: undefined,
  });

  expect(await api.photoConsent.getRecipient()).toEqual({ recipient: null });
  await expect(api.photoAnalysis.analyze(INPUT)).rejects.toMatchObject({
    reason: 'not_configured',
  });
});

describe('the daily limit', () => {
  test('refuses further photos until a day has passed', async () => {
    await analyzePhotos(MAX_DAILY_PHOTO_ANALYSES);
    await expect(analyzePhotos(1)).rejects.toMatchObject({ reason: 'daily_limit' });

    backend.services.clock.advanceBy(millisecondsInDay);

    await expect(analyzePhotos(1)).resolves.toBeUndefined();
  });

  test('does not count a failed analysis', async () => {
    await analyzePhotos(MAX_DAILY_PHOTO_ANALYSES - 1);
    analyzer.result = new AnalyzerError('timeout', 'no reply in 1 ms');
    await expect(analyzePhotos(1)).rejects.toMatchObject({ reason: 'timeout' });

    analyzer.result = [BROCCOLI];

    await expect(analyzePhotos(1)).resolves.toBeUndefined();
  });
});
