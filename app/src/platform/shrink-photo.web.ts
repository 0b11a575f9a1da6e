import { drawJpeg } from './draw-jpeg.web';

/** expo-image-manipulator's web code scales without smoothing and encodes a PNG on the way. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const image = new Image();
  image.src = uri;
  try {
    await image.decode();
    return drawJpeg(image, image.naturalWidth, image.naturalHeight);
  } finally {
    URL.revokeObjectURL(uri);
  }
}
