import { z } from 'zod';

export const MAX_PHOTO_UPLOAD_BYTES = 1_500_000;

/** An image file as base64, which has four characters for every three bytes. */
export const photoUploadSchema = z
  .string()
  .min(1)
  .max((MAX_PHOTO_UPLOAD_BYTES / 3) * 4);

export const photoSizeSchema = z.enum(['full', 'thumbnail']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;
