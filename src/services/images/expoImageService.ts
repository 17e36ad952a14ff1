import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { limitSize, toPixelRectangle } from './imageGeometry';
import { type ImageService, type PreparedImage, WHOLE_IMAGE } from './ImageService';

const MAX_SIDE_PIXELS = 1440;
const JPEG_QUALITY = 0.7;

/** The output is encoded from decoded pixels, so it carries no metadata, location included. */
async function prepareImage(sourceUri: string, region = WHOLE_IMAGE): Promise<PreparedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The first render gives the size after the orientation tag is applied.
  const source = await context.renderAsync();
  const rectangle = toPixelRectangle(region, source);
  const output = await context
    .crop(rectangle)
    .resize(limitSize(rectangle, MAX_SIDE_PIXELS))
    .renderAsync();
  const { base64 = '', ...file } = await output.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  for (const nativeObject of [context, source, output]) nativeObject.release();
  return { ...file, base64 };
}

async function prepareFirstAsset({ assets }: ImagePickerResult): Promise<PreparedImage | null> {
  return assets?.[0] ? prepareImage(assets[0].uri) : null;
}

export const expoImageService: ImageService = {
  async pickImage() {
    return prepareFirstAsset(await launchImageLibraryAsync({ mediaTypes: 'images' }));
  },
  async captureImage() {
    if (!(await requestCameraPermissionsAsync()).granted) return 'permission_denied';
    return prepareFirstAsset(await launchCameraAsync({ mediaTypes: 'images' }));
  },
  prepareImage,
};
