import { Images } from 'react-native-nitro-image';
import { convertUriToPath } from './filePaths';

/** Returns the path of a new JPEG. The image resizer is not linked on iOS: see react-native.config.js. */
export async function resizeImage(uri: string, maxSide: number, quality: number): Promise<string> {
  const image = await Images.loadFromFileAsync(convertUriToPath(uri));
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));

  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return resizedImage.saveToTemporaryFileAsync('jpg', quality);
}
