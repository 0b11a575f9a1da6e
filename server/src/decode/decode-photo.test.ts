import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { Refusal } from '../refusal.ts';
import { plainImage } from '../testing/test-server.ts';
import { decodePhoto } from './decode-photo.ts';

// The HEIC files hold the same drawing as `flag`, written by libheif: one in tiles, two turned by irot and imir.
const heic = (name) => readFileSync(new URL(`testing/${name}.heic`, import.meta.url));

const flag = () =>
  sharp(
    Buffer.from(`<svg width="256" height="128"><rect width="256" height="128" fill="blue"/>
      <rect width="128" height="64" fill="red"/><rect x="128" width="128" height="64" fill="#00b000"/></svg>`),
  );
const UPRIGHT = '256x128 100 010 001';

function summaryOf({ pixels, width, height }) {
  expect(pixels.length).toBe(width * height * 3);
  const colourAt = (x, y) => {
    const start = 3 * (Math.floor(y * height) * width + Math.floor(x * width));
    return [...pixels.subarray(start, start + 3)].map((value) => Number(value > 127)).join('');
  };
  return `${width}x${height} ${colourAt(0.25, 0.25)} ${colourAt(0.75, 0.25)} ${colourAt(0.5, 0.75)}`;
}

const codeOf = (bytes, maxMegapixels) =>
  decodePhoto(bytes, maxMegapixels).then(
    () => 'read',
    (error) => error.code,
  );

/** How a camera stores the upright picture under each EXIF orientation. */
const STORED = [
  (image) => image,
  (image) => image.flop(),
  (image) => image.rotate(180),
  (image) => image.flip(),
  (image) => image.flop().rotate(270),
  (image) => image.rotate(270),
  (image) => image.flop().rotate(90),
  (image) => image.rotate(90),
];

describe('decodePhoto', () => {
  it.each(['jpeg', 'png', 'webp'])('turns a %s upright from all eight orientations', async (format) => {
    for (const [index, store] of STORED.entries()) {
      const stored = sharp(await store(flag()).png().toBuffer());
      const file = await stored
        .withMetadata({ orientation: index + 1 })
        .toFormat(format)
        .toBuffer();
      expect(summaryOf(await decodePhoto(file)), `orientation ${index + 1}`).toBe(UPRIGHT);
    }
  });

  it.each(['tiled', 'orientation-5', 'orientation-6'])('reads the %s HEIC upright', async (name) => {
    expect(summaryOf(await decodePhoto(heic(name)))).toBe(UPRIGHT);
  });

  it('reads a HEIC with a maker’s data after its end', async () => {
    const file = Buffer.concat([heic('tiled'), Buffer.from('trailing bytes that are no box')]);
    expect(summaryOf(await decodePhoto(file))).toBe(UPRIGHT);
  });

  it('gives sRGB for CMYK, 16-bit, palette and grey images, with white behind transparency', async () => {
    for (const image of [
      flag().toColourspace('cmyk').jpeg(),
      flag().toColourspace('rgb16').png(),
      flag().png({ palette: true }),
    ])
      expect(summaryOf(await decodePhoto(await image.toBuffer()))).toBe(UPRIGHT);

    const grey = await plainImage().toColourspace('b-w').jpeg().toBuffer();
    expect(summaryOf(await decodePhoto(grey))).toBe('64x48 111 111 111');
    const clear = await plainImage().linear(0).ensureAlpha(0).png().toBuffer();
    expect(summaryOf(await decodePhoto(clear))).toBe('64x48 111 111 111');
  });

  it('shrinks a large photo, also a very thin one, and never enlarges', async () => {
    const sizeOf = async (width, height) =>
      summaryOf(await decodePhoto(await plainImage(width, height).png().toBuffer()));
    expect(await sizeOf(4096, 1024)).toMatch(/^2048x512 /);
    expect(await sizeOf(9000, 1)).toMatch(/^2048x1 /);
    expect(await sizeOf(1, 1)).toMatch(/^1x1 /);
  });

  it('refuses other formats, including those that sharp could read', async () => {
    for (const image of [flag().gif(), flag().tiff(), flag().avif({ effort: 0 })])
      expect(await codeOf(await image.toBuffer())).toBe('unsupported-image');
    for (const text of ['', '<svg width="9" height="9"/>'])
      expect(await codeOf(Buffer.from(text))).toBe('unsupported-image');
  });

  it('refuses a cut-off file of each format, wherever it is cut', async () => {
    const images = [flag().jpeg(), flag().jpeg({ progressive: true }), flag().png(), flag().webp()];
    for (const file of [...(await Promise.all(images.map((image) => image.toBuffer()))), heic('tiled')])
      for (const share of [0.1, 0.5, 0.8, 0.95])
        expect(await codeOf(file.subarray(0, file.length * share))).toBe('damaged-image');
  });

  it('refuses too many pixels from the header alone', async () => {
    const file = await flag().jpeg().toBuffer();
    const frame = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt32BE(0xea60ea60, frame + 5);
    expect(await codeOf(file)).toBe('too-large');
    expect(await codeOf(heic('tiled'), 0.01)).toBe('too-large');
  });

  it('either reads or refuses a file with random damage', async () => {
    const files = await Promise.all(
      ['jpeg', 'png', 'webp'].map((format) => flag().toFormat(format).toBuffer()),
    );
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), damage, async (original, edits) => {
        const file = Buffer.from(original);
        for (const [position, value] of edits) file[position % file.length] = value;
        await decodePhoto(file, 1).then(summaryOf, (error) => expect(error).toBeInstanceOf(Refusal));
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});
