import { JPEG_QUALITY, PHOTO_EDGE } from './photo-size';

/** A JPEG in base64, no larger than the photo size. A canvas holds only pixels, so no metadata survives. */
export function drawJpeg(source: CanvasImageSource, width: number, height: number): string {
  const scale = Math.min(1, PHOTO_EDGE / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width * scale));
  canvas.height = Math.max(1, Math.round(height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw the photo on');

  // JPEG has no transparency, and what is transparent would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace('data:image/jpeg;base64,', '');
}
