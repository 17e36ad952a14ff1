import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

import { encodeJpeg } from './encodeJpeg';

const LIMITS = { maxSidePixels: 1280, maxBytes: 300_000 };

const createImage = () =>
  sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'green' } });

test('removes location metadata', async () => {
  const image = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

  expect((await sharp(await encodeJpeg(image, LIMITS)).metadata()).exif).toBeUndefined();
});

test('applies the orientation and limits the longer side', async () => {
  const image = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await sharp(await encodeJpeg(image, LIMITS)).metadata()).toMatchObject({
    width: 640,
    height: 1280,
  });
});

test('lowers the quality until the photo fits maxBytes', async () => {
  const noise = sharp(randomBytes(900 * 900 * 3), {
    raw: { width: 900, height: 900, channels: 3 },
  });

  expect((await encodeJpeg(await noise.png().toBuffer(), LIMITS)).length).toBeLessThanOrEqual(
    LIMITS.maxBytes,
  );
});

test.each([
  ['an empty file', ''],
  ['text', 'not an image'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s', async (_description, content) => {
  await expect(encodeJpeg(Buffer.from(content), LIMITS)).rejects.toMatchObject({
    reason: 'photo_invalid',
  });
});
