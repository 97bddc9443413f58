import ImageResizer from '@bam.tech/react-native-image-resizer';

/** Returns the path of a new JPEG. `quality` is from 0 to 100. iOS uses resizeImage.ios.ts. */
export async function resizeImage(uri: string, maxSide: number, quality: number): Promise<string> {
  const rotation = 0;
  const outputDirectory = null;
  const shouldKeepMetadata = false;

  const { path } = await ImageResizer.createResizedImage(
    uri,
    maxSide,
    maxSide,
    'JPEG',
    quality,
    rotation,
    outputDirectory,
    shouldKeepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return path;
}
