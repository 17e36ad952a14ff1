import { ApiError } from '../shared/ApiError';

const MAX_INPUT_PIXELS = 25_000_000;
const JPEG_QUALITIES = [80, 60, 40, 20];
/** Excludes SVG and TIFF, which sharp also decodes but no phone camera produces. */
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

export interface JpegLimits {
  maxSidePixels: number;
  maxBytes: number;
}

function throwInvalidPhoto(error: Error): never {
  throw new ApiError('BAD_REQUEST', 'photo_invalid', `photo cannot be decoded: ${error.message}`);
}

/** Re-encodes `image` upright and within `limits`. The output has no metadata, location included. */
export async function encodeJpeg(
  image: Buffer,
  { maxSidePixels, maxBytes }: JpegLimits,
): Promise<Buffer> {
  // Loaded on demand, so that requests without a photo do not wait for the native library.
  const { default: sharp } = await import('sharp');
  if (image.length === 0) throwInvalidPhoto(new Error('image.length is 0'));
  const source = sharp(image, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS });
  const { format } = await source.metadata().catch(throwInvalidPhoto);
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidPhoto(new Error(`format is "${format}"`));

  const resized = source
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await resized.clone().jpeg({ quality }).toBuffer().catch(throwInvalidPhoto);
    if (jpeg.length <= maxBytes) return jpeg;
  }
  throw new ApiError(
    'PAYLOAD_TOO_LARGE',
    'photo_too_large',
    `photo exceeds maxBytes ${maxBytes} at every quality`,
  );
}
