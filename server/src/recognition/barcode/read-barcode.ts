import { readFileSync } from 'node:fs';
import { toGtin } from '@tracker/core/barcodes/gtin';
import { gtinFromPrint } from '@tracker/core/barcodes/printed-digits';
import { agreedScan, isFirmScan, printedTextOf, type Scan } from '@tracker/core/barcodes/scan-result';
import type { Sharp } from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { readPlaces, type TextReader } from '../../models/ocr/text-reader.ts';
import { imageOf, type Photo } from '../photo.ts';
import { greyOf, type Retouch, RETOUCHES, thickenBars } from './retouches.ts';

// Left to itself, zxing-wasm fetches its binary from a public CDN.
const wasm = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

const MAX_ENLARGED_EDGE = 1400;
const MAX_TURNED_EDGE = 1024;
const DIGIT_AREAS = [130_000, 400_000];
const DIGIT_BUDGET = 70;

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

function doubled(photo: Photo, maxEdge: number, image = imageOf(photo)) {
  const edge = Math.min(maxEdge, 2 * Math.max(photo.width, photo.height));
  return image.resize(edge, edge, { fit: 'inside' });
}

/** A quick look at the bars, for a package that may happen to show them. */
export const glanceAtBarcode = async (photo: Photo) =>
  firmAmong(await scan(doubled(photo, MAX_ENLARGED_EDGE)));

/** For a photo of a barcode. A faint or retouched reading must agree with another, or with the printed digits. */
export async function readBarcode(photo: Photo, reader: TextReader | undefined): Promise<string | undefined> {
  const grey = await greyOf(photo);
  const enlarged = (image: Sharp) => doubled(photo, MAX_ENLARGED_EDGE, image);
  // Rows are scanned level or upright, so bars at a slant are missed unless the photo is turned.
  const turnedBy = (degrees: number) => (image: Sharp) =>
    doubled(photo, MAX_TURNED_EDGE, image).rotate(degrees, { background: 'white' });
  const plain: Scan[] = [];
  for (const view of [(image: Sharp) => image, enlarged, turnedBy(30), turnedBy(-30)]) {
    const found = await scan(view(imageOf(photo)));
    plain.push(...found);
    const firm = firmAmong(found);
    if (!firm) continue;
    // Thin bars can give one wrong number on many rows.
    const thickened = firmAmong(await scan(thickenBars(view(grey()))));
    if (!thickened || thickened === firm) return firm;
    break;
  }

  const scanWith = async (retouches: Retouch[]) =>
    (await Promise.all(retouches.map((retouch) => scan(retouch(enlarged(grey())))))).flat();
  const witnesses = [plain, ...(await Promise.all(Object.values(RETOUCHES).map(scanWith)))];
  const agreed = agreedScan(witnesses);
  if (agreed) return gtinOf(agreed);
  const guesses = [...new Set(witnesses.flat().map(gtinOf))].filter((gtin) => gtin !== undefined);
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
