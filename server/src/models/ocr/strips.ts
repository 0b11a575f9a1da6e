import { type Blob, EXTENT_PER_DEVIATION, meanOf, type Point } from './blobs.ts';

/** A line of text along a gentle arc, as on a can or a bottle. */
export interface Strip {
  length: number;
  height: number;
  /** The photo's point `along` the line from its start and `down` from its middle. */
  at(along: number, down: number): Point;
}

/** Blobs that are read in the same direction. */
export interface BlobGroup {
  angle: number;
  blobs: Blob[];
}

/** The detector is trained to mark shrunken lines; this much of area over perimeter grows them back. */
const GROWTH = 1.6;
const SAME_DIRECTION = Math.cos(Math.PI / 5);

/** A lone digit has no direction of its own. */
export const isLong = (blob: Blob) => blob.length > 3 * blob.thickness;
const runsAlong = (blob: Blob, angle: number) => Math.abs(Math.cos(blob.angle - angle)) > SAME_DIRECTION;
const totalLength = (blobs: Blob[]) => blobs.reduce((sum, blob) => sum + blob.length, 0);

/** The main direction of text first, then any other, such as a table printed sideways. */
export function groupByDirection(blobs: Blob[]): BlobGroup[] {
  const groups: BlobGroup[] = [];
  for (let left = blobs.filter(isLong); left.length > 0;) {
    const long = left
      .map(({ angle }) => left.filter((blob) => runsAlong(blob, angle)))
      .reduce((best, group) => (totalLength(group) > totalLength(best) ? group : best));
    const angle =
      Math.atan2(
        meanOf(long, (blob) => blob.length * Math.sin(2 * blob.angle)),
        meanOf(long, (blob) => blob.length * Math.cos(2 * blob.angle)),
      ) / 2;
    groups.push({ angle, blobs: [...long, ...blobs.filter((blob) => !isLong(blob))] });
    left = left.filter((blob) => !long.includes(blob));
  }
  return groups.length === 0 && blobs.length > 0 ? [{ angle: 0, blobs }] : groups;
}

/** `direction` is the way the text reads, to within a quarter turn. */
export function stripOf(blob: Blob, direction: number): Strip {
  const own = Math.cos(blob.angle - direction) > 0 ? blob.angle : blob.angle + Math.PI;
  const angle = blob.length > 5 * blob.thickness ? own : direction;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const local = blob.points.map(({ x, y }) => ({
    u: (x - blob.x) * cos + (y - blob.y) * sin,
    v: (y - blob.y) * cos - (x - blob.x) * sin,
  }));

  const meanSquare = meanOf(local, ({ u }) => u * u);
  const bend =
    blob.length > 8 * blob.thickness
      ? meanOf(local, ({ u, v }) => v * (u * u - meanSquare)) /
        meanOf(local, ({ u }) => (u * u - meanSquare) ** 2)
      : 0;
  const middle = (u: number) => bend * (u * u - meanSquare);

  const first = local.reduce((least, { u }) => Math.min(least, u), 0) - 1;
  const length = local.reduce((most, { u }) => Math.max(most, u), 0) + 1 - first;
  const thickness = 1 + EXTENT_PER_DEVIATION * Math.sqrt(meanOf(local, ({ u, v }) => (v - middle(u)) ** 2));
  const margin = (GROWTH * length * thickness) / (2 * (length + thickness));
  return {
    length: length + 2 * margin,
    height: thickness + 2 * margin,
    at(along, down) {
      const u = first - margin + along;
      const v = middle(u) + down;
      return { x: blob.x + u * cos - v * sin, y: blob.y + u * sin + v * cos };
    },
  };
}
