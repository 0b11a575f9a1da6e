// Draws every icon from one picture: a plate with the energy ring and a drop of water, under the awning.
import { join } from 'node:path';
import sharp from 'sharp';
import { APP_FOLDER } from './run.ts';

const GREEN = '#14532D';
const DROP = 'M0-128C40-72 96-22 96 38A96 96 0 0 1-96 38C-96-22-40-72 0-128Z';
const ring = (color: string) =>
  `<circle r="212" fill="none" stroke="${color}" stroke-width="64" stroke-linecap="round" stroke-dasharray="980 1332" transform="rotate(-90)"/>`;

const plate = `<circle r="300" fill="#fff"/><circle r="212" fill="none" stroke="#FDE9E2" stroke-width="64"/>${ring('#E8431D')}<path d="${DROP}" fill="#1479C9" transform="scale(.9)"/>`;
const silhouette = `${ring('#fff')}<path d="${DROP}" fill="#fff" transform="scale(.9)"/>`;
const ground = `<rect width="1024" height="1024" fill="${GREEN}"/>`;
const awning = [0, 1, 2, 3, 4]
  .map(
    (stripe) =>
      `<rect x="${stripe * 204.8}" y="-120" width="204.8" height="340" rx="102.4" fill="${stripe % 2 ? '#fff' : '#3FA45F'}"/>`,
  )
  .join('');
const placed = (mark: string, scale: number, y = 512) =>
  `<g transform="translate(512 ${y}) scale(${scale})">${mark}</g>`;

const icon = ground + awning + placed(plate, 1.08, 620);
const PICTURES: [file: string, size: number, content: string][] = [
  ['assets/icon.png', 1024, icon],
  ['assets/icon-foreground.png', 1024, placed(plate, 0.9)],
  ['assets/icon-monochrome.png', 1024, placed(silhouette, 1.05)],
  ['assets/notification.png', 96, placed(silhouette, 1.9)],
  ['assets/splash.png', 512, placed(plate, 1.6)],
  ['public/icon-192.png', 192, icon],
  ['public/icon-512.png', 512, icon],
  ['public/icon-maskable.png', 512, ground + placed(plate, 1.15)],
];

for (const [file, size, content] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(join(APP_FOLDER, file));
}
