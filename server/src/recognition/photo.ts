/** A decoded photo: upright, sRGB, three bytes a pixel, row by row. */
export interface Photo {
  pixels: Uint8Array;
  width: number;
  height: number;
}
