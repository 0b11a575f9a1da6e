export interface Point {
  x: number;
  y: number;
}

/** The core of one line of text, as the detector marks it. Coordinates are the photo's. */
export interface Blob extends Point {
  points: Point[];
  /** Of its long axis, within half a turn. */
  angle: number;
  length: number;
  thickness: number;
}

export interface TextMap {
  likelihoods: Float32Array;
  width: number;
  height: number;
  /** Photo pixels per map pixel. */
  scaleX: number;
  scaleY: number;
}

const INSIDE = 0.25;
const MIN_MEAN_LIKELIHOOD = 0.5;
const MIN_PIXELS = 8;
/** A uniform bar's extent is this many standard deviations. */
export const EXTENT_PER_DEVIATION = Math.sqrt(12);

/** Connected patches of likely text. Clears the map as it goes. */
export function findBlobs(map: TextMap): Blob[] {
  const blobs: Blob[] = [];
  for (let start = 0; start < map.likelihoods.length; start++) {
    if (map.likelihoods[start]! < INSIDE) continue;
    const { indices, total } = flood(map, start);
    if (indices.length < MIN_PIXELS || total / indices.length < MIN_MEAN_LIKELIHOOD) continue;
    const points = indices.map((index) => ({
      x: ((index % map.width) + 0.5) * map.scaleX,
      y: (Math.floor(index / map.width) + 0.5) * map.scaleY,
    }));
    blobs.push(blobOf(points));
  }
  return blobs;
}

function flood({ likelihoods, width }: TextMap, start: number) {
  const indices: number[] = [];
  let total = 0;
  const visit = (index: number) => {
    const likelihood = likelihoods[index] ?? 0;
    if (likelihood < INSIDE) return;
    total += likelihood;
    likelihoods[index] = 0;
    indices.push(index);
  };
  visit(start);
  for (const index of indices) {
    if (index % width > 0) visit(index - 1);
    if (index % width < width - 1) visit(index + 1);
    visit(index - width);
    visit(index + width);
  }
  return { indices, total };
}

export const meanOf = <T>(items: readonly T[], value: (item: T) => number) =>
  items.reduce((sum, item) => sum + value(item), 0) / items.length;

function blobOf(points: Point[]): Blob {
  const x = meanOf(points, (p) => p.x);
  const y = meanOf(points, (p) => p.y);
  const xx = meanOf(points, (p) => (p.x - x) ** 2);
  const yy = meanOf(points, (p) => (p.y - y) ** 2);
  const xy = meanOf(points, (p) => (p.x - x) * (p.y - y));
  const spread = Math.hypot((xx - yy) / 2, xy);
  const extent = (variance: number) => EXTENT_PER_DEVIATION * Math.sqrt(Math.max(variance, 0.1));
  return {
    x,
    y,
    points,
    angle: Math.atan2(2 * xy, xx - yy) / 2,
    length: extent((xx + yy) / 2 + spread),
    thickness: extent((xx + yy) / 2 - spread),
  };
}
