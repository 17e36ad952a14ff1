import type { ImageService, PreparedImage } from '@/services/images/ImageService';

const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AK0AYIn/2Q==';

/** A valid JPEG of one colour. */
export const SAMPLE_IMAGE: PreparedImage = {
  uri: `data:image/jpeg;base64,${JPEG_BASE64}`,
  base64: JPEG_BASE64,
  width: 8,
  height: 6,
};

export class FakeImageService implements ImageService {
  /** What the picker returns; `null` is a cancelled picker. */
  pickedImage: PreparedImage | null = SAMPLE_IMAGE;
  isCameraAllowed = true;

  async pickImage(): Promise<PreparedImage | null> {
    return this.pickedImage;
  }

  async captureImage(): ReturnType<ImageService['captureImage']> {
    return this.isCameraAllowed ? this.pickedImage : 'permission_denied';
  }

  async prepareImage(sourceUri: string): Promise<PreparedImage> {
    return { ...SAMPLE_IMAGE, uri: sourceUri };
  }
}
