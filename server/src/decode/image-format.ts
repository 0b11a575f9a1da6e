import { Refusal } from '../refusal.ts';

const SIGNATURE_BYTES = 32;

// Only these four reach a decoder: sharp would also open SVG, TIFF, GIF and others, which no camera sends.
const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG\r\n/,
  webp: /^RIFF.{4}WEBP/s,
  heic: /^.{4}ftyp(?!.*avi[fs])(heic|heix|hevc|hevx|mif1|msf1)/s,
};
export type ImageFormat = keyof typeof SIGNATURES;

/** Goes by the first bytes, since file names and content types lie. */
export function formatOf(bytes: Uint8Array): ImageFormat {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  const format = (Object.keys(SIGNATURES) as ImageFormat[]).find((name) => SIGNATURES[name].test(start));
  if (!format) throw new Refusal('unsupported-image', 'The photo must be a JPEG, PNG, WebP or HEIC image.');
  return format;
}
