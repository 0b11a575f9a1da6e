import { readFileSync } from 'node:fs';
import { toGtin } from '@tracker/core/barcodes/gtin';
import { gtinFromPrint } from '@tracker/core/barcodes/printed-digits';
import { isFirmScan, printedTextOf, type Scan } from '@tracker/core/barcodes/scan-result';
import type { Sharp } from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { readPlaces, type TextReader } from '../../models/ocr/text-reader.ts';
import { imageOf, type Photo } from '../photo.ts';

// Left to itself, zxing-wasm fetches its binary from a public CDN.
const wasm = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

const MAX_ENLARGED_EDGE = 1400;
const MAX_TURNED_EDGE = 1024;
const DIGIT_AREAS = [130_000, 400_000];
const DIGIT_BUDGET = 70;
/** For slightly and badly blurred bars. Sharpening also makes misreadings, so what it finds needs a second witness. */
const SHARPEN_BARS = [
  [0, -1, -1, 1, 5, 1, -1, -1, 0],
  [-2, -2, 0, 3, 5, 3, 0, -2, -2],
].map((row) => ({ width: row.length, height: 3, kernel: [...row, ...row, ...row] }));

async function scan(image: Sharp): Promise<Scan[]> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const frame = {
    data: new Uint8ClampedArray(data.buffer, data.byteOffset, data.length),
    ...info,
    colorSpace: 'srgb' as const,
  };
  return readBarcodes(frame, { formats: ['EANUPC'], tryInvert: false });
}

const gtinOf = (found: Scan) => toGtin(printedTextOf(found));
const firmAmong = (scans: Scan[]) => scans.filter((found) => isFirmScan(found, scans)).map(gtinOf)[0];

function doubled(photo: Photo, maxEdge: number) {
  const edge = Math.min(maxEdge, 2 * Math.max(photo.width, photo.height));
  return imageOf(photo).resize(edge, edge, { fit: 'inside' });
}

/** A quick look at the bars, for a package that may happen to show them. */
export const glanceAtBarcode = async (photo: Photo) =>
  firmAmong(await scan(doubled(photo, MAX_ENLARGED_EDGE)));

/** For a photo of a barcode. A faint reading must agree with a sharpened one or with the printed digits. */
export async function readBarcode(photo: Photo, reader: TextReader | undefined): Promise<string | undefined> {
  const enlarged = () => doubled(photo, MAX_ENLARGED_EDGE);
  // Rows are scanned level or upright, so bars at a slant are missed unless the photo is turned.
  const turnedBy = (degrees: number) => () =>
    doubled(photo, MAX_TURNED_EDGE).rotate(degrees, { background: 'white' });
  const faint: Scan[] = [];
  for (const view of [() => imageOf(photo), enlarged, turnedBy(30), turnedBy(-30)]) {
    const found = await scan(view());
    const firm = firmAmong(found);
    if (firm) return firm;
    faint.push(...found);
  }

  const sharpened: Scan[] = [];
  for (const kernel of SHARPEN_BARS) sharpened.push(...(await scan(enlarged().convolve(kernel))));
  const guesses = [...new Set([...faint, ...sharpened].map(gtinOf))].filter((gtin) => gtin !== undefined);
  if (guesses.length === 1 && faint.length > 0 && sharpened.length > 0) return guesses[0];
  return reader && readDigits(photo, reader, guesses);
}

async function readDigits(photo: Photo, reader: TextReader, guesses: string[]) {
  for (const area of DIGIT_AREAS) {
    for await (const { places } of reader.pages(photo, area)) {
      const lines = await readPlaces(
        places.filter(({ cost }) => cost < 20),
        DIGIT_BUDGET,
      );
      const gtin = gtinFromPrint(lines, guesses);
      if (gtin) return gtin;
    }
  }
  return undefined;
}
