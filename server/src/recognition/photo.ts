import sharp from 'sharp';

/** A decoded photo: upright, sRGB, three bytes a pixel, row by row. */
export interface Photo {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** The start of a sharp pipeline over the photo's pixels, which are not copied. */
export const imageOf = ({ pixels, width, height }: Photo) =>
  sharp(pixels, { raw: { width, height, channels: 3 } });
