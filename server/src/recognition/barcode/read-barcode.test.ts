import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodePhoto } from '../../decode/decode-photo.ts';
import { drawBarcode } from '../package/testing/draw-package.ts';
import { glanceAtBarcode, readBarcode } from './read-barcode.ts';

test('pale bars that a plain scan misses are read with no OCR model', async () => {
  const pale = sharp(await drawBarcode('4006381333931', { blur: 1.5 })).linear(0.07, 170);
  const photo = await decodePhoto(await pale.png().toBuffer());
  expect(await glanceAtBarcode(photo)).toBeUndefined();
  expect(await readBarcode(photo, undefined)).toBe('4006381333931');
});
