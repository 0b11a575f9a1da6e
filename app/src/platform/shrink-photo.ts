import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, PHOTO_EDGE } from './photo-size';

/** The camera, the picker and the encoder each leave a copy in the cache, where Delete all would miss it. */
function removeCachedCopy(uri: string) {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

/** An upright JPEG in base64. Only pixels are encoded, so the place, time and camera stay behind. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: PHOTO_EDGE, maxHeight: PHOTO_EDGE });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  image.release();
  context.release();
  [uri, saved.uri].forEach(removeCachedCopy);
  if (!saved.base64) throw new Error('The photo could not be encoded');
  return saved.base64;
}
