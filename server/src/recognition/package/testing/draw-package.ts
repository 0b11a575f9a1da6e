import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { cellsOf } from '../../../../../core/src/labels/testing/lay-out.ts';

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const svg = (width, height, body) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`);

/** A printed picture as a phone would send it: on a coloured pack, perhaps turned, at most 1024 px. */
async function photograph(picture, { turn = 0, blur = 0.4, edge = 1024, pack = '#c8552b' } = {}) {
  const framed = await sharp(picture)
    .extend({ top: 50, bottom: 50, left: 50, right: 50, background: pack })
    .png()
    .toBuffer();
  const turned = await sharp(framed).rotate(turn, { background: pack }).png().toBuffer();
  return sharp(turned)
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .blur(blur)
    .jpeg({ quality: 75 })
    .toBuffer();
}

/** `text` is laid out in fixed width, with two or more spaces between cells. */
export function drawLabel(text, { font = 'sans-serif', ink = '#111', paper = '#f8f6f0', ...camera } = {}) {
  const cells = cellsOf(text);
  const width = 60 + 13 * Math.max(...cells.map(({ cell, column }) => column + cell.length));
  const height = 70 + 34 * cells.at(-1).line;
  const print = cells.map(
    ({ cell, line, column }) =>
      `<text x="${24 + 13 * column}" y="${42 + 34 * line}" font-family="${font}" font-size="22" fill="${ink}">${escaped(cell)}</text>` +
      `<rect x="16" y="${51 + 34 * line}" width="${width - 32}" height="1" fill="${ink}"/>`,
  );
  return photograph(
    svg(width, height, `<rect width="100%" height="100%" fill="${paper}"/>${print.join('')}`),
    camera,
  );
}

export async function drawBarcode(digits, { format = 'EAN13', ...camera } = {}) {
  const { image, error } = await writeBarcode(digits, { format, scale: 4, addHRT: true });
  if (error) throw new Error(error);
  const bars = sharp(await image.arrayBuffer()).flatten({ background: 'white' });
  return photograph(
    await bars.extend({ top: 30, bottom: 20, left: 20, right: 20, background: 'white' }).png().toBuffer(),
    camera,
  );
}

/** A gable-top carton on a table. */
export function drawCarton(brand, product, camera) {
  const words = (text, y, size, fill) =>
    `<text x="300" y="${y}" font-family="sans-serif" font-weight="bold" font-size="${size}" text-anchor="middle" fill="${fill}">${escaped(text)}</text>`;
  const carton = `<rect width="100%" height="100%" fill="#d9d2c5"/>
    <path d="M150 200 L190 90 H450 L410 200 Z" fill="#e9eef2"/><path d="M410 200 L450 90 L490 180 V700 L410 740 Z" fill="#aab6c0"/>
    <rect x="190" y="60" width="260" height="30" fill="#dfe5ea"/><circle cx="300" cy="145" r="28" fill="#2c6fbb"/>
    <rect x="150" y="200" width="290" height="540" fill="#fff"/><rect x="150" y="600" width="290" height="140" fill="#2c6fbb"/>
    ${words(brand, 300, 46, '#1d6b35')}${product
      .split(' ')
      .map((word, i) => words(word, 400 + 56 * i, 44, '#c8552b'))
      .join('')}${words('1 litre', 680, 26, '#fff')}`;
  return photograph(svg(640, 800, carton), { pack: '#d9d2c5', ...camera });
}
