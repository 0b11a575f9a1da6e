import sharp from 'sharp';
import { decodePhoto } from '../../../decode/decode-photo.ts';

const SIZE = 600;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const shading = (id: string, light: string, dark: string) =>
  `<radialGradient id="${id}" cx="35%" cy="30%" r="80%"><stop offset="0" stop-color="${light}"/><stop offset="1" stop-color="${dark}"/></radialGradient>`;

async function plateOf(food: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="-300 -300 600 600">
    ${shading('pea', '#a9dc5a', '#3c7d16')}${shading('orange', '#ffb238', '#e56f00')}${shading('plate', '#ffffff', '#e2e0db')}
    <rect x="-300" y="-300" width="600" height="600" fill="#6b4a2f"/>
    <circle cx="6" cy="8" r="275" fill="#3d2a1a"/><circle r="275" fill="url(#plate)"/>
    <circle r="222" fill="none" stroke="#d5d2cb" stroke-width="4"/>${food}</svg>`;
  return decodePhoto(await sharp(Buffer.from(svg)).png().toBuffer());
}

export const emptyPlate = () => plateOf('');

/** A round heap of peas; with `eaten` 0.5, its left half is gone. */
export function plateOfPeas(eaten = 0) {
  const peas = Array.from({ length: 420 }, (_, i) => {
    const radius = 10 * Math.sqrt(i) + 4 * Math.sin(i * i);
    return {
      x: radius * Math.cos(i * GOLDEN_ANGLE),
      y: radius * Math.sin(i * GOLDEN_ANGLE),
      r: 11.5 + Math.cos(7 * i * i),
    };
  });
  const left = peas.toSorted((a, b) => a.x - b.x).slice(eaten * peas.length);
  const shown = peas.filter((pea) => left.includes(pea));
  return plateOf(
    shown.map(({ x, y, r }) => `<circle cx="${x}" cy="${y}" r="${r}" fill="url(#pea)"/>`).join(''),
  );
}

export function plateOfOranges(count: number) {
  const orange = (i: number) => {
    const [angle, radius] = [(2 * Math.PI * i) / count, count > 1 ? 112 : 0];
    const [x, y] = [radius * Math.cos(angle), radius * Math.sin(angle)];
    const pores = Array.from({ length: 300 }, (_, n) => {
      const [distance, turn] = [4.8 * Math.sqrt(n), n * GOLDEN_ANGLE];
      return `<circle cx="${x + distance * Math.cos(turn)}" cy="${y + distance * Math.sin(turn)}" r="1.3" fill="#c85f00" opacity="0.45"/>`;
    });
    return `<circle cx="${x + 7}" cy="${y + 9}" r="86" fill="#bdb9b0"/><circle cx="${x}" cy="${y}" r="86" fill="url(#orange)"/>
      ${pores.join('')}<circle cx="${x - 14}" cy="${y - 20}" r="6" fill="#5d7020"/>`;
  };
  return plateOf(Array.from({ length: count }, (_, i) => orange(i)).join(''));
}
