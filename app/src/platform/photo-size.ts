/** The long edge, in pixels, of every photo that is stored or sent. */
export const PHOTO_EDGE = 1024;
export const JPEG_QUALITY = 0.85;
