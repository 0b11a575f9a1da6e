import { least, sumOf } from './least.ts';
import type { TextLine } from './text-line.ts';
import type { Amount, Name, Spot, Tokens } from './tokens.ts';

export interface Row {
  name: Name;
  /** Left to right, without percentages. */
  amounts: Amount[];
  /** Its amounts are not level with it, so they may belong to a name that was not read. */
  isAskew: boolean;
}

type Owners = Map<Amount, { name: Name; isLevel: boolean }>;

/** In line heights: a name set in several languages can end a line or so from its amount. */
const MAX_DRIFT = 1.6;
const LEVEL = 0.7;
const MAX_WIDTH = 40;
const SHEARS = Array.from({ length: 21 }, (_, step) => (step - 10) * 0.012);
const MAX_LAYOUTS = 3;

/** The lines long enough to show a slope. */
const guidesOf = (lines: readonly TextLine[]) =>
  lines.flatMap(({ glyphs }) => {
    const [first, last] = [glyphs[0], glyphs.at(-1)];
    if (!first || !last || glyphs.length < 7 || last.x <= first.x) return [];
    const length = last.x - first.x;
    return { x: first.x + length / 2, y: (first.y + last.y) / 2, length, slope: (last.y - first.y) / length };
  });

/** Rows of a photographed label fan out and sag, so the slope at a spot is taken from the lines around it. */
function slopeField(lines: readonly TextLine[]) {
  const guides = guidesOf(lines);
  return ({ x, y, height }: Spot) => {
    const weight = (guide: (typeof guides)[number]) =>
      guide.length ** 2 /
      (1 + ((guide.y - y) / (3 * height)) ** 2 + ((guide.x - x) / (8 * height)) ** 2) ** 2;
    return sumOf(guides, (guide) => weight(guide) * guide.slope) / (sumOf(guides, weight) || 1);
  };
}

/** How a table cell lies from each name that could own it, in line heights. */
function reachesOf(cell: Amount, names: Name[], slopeAt: (spot: Spot) => number) {
  return names.flatMap((name) => {
    const across = (cell.x - name.x) / name.height;
    const down = (cell.y - name.y) / name.height;
    if (across <= 0 || across > MAX_WIDTH || Math.abs(down) > MAX_DRIFT + 0.3 * across) return [];
    return { name, across, drift: down - across * slopeAt({ ...name, x: (name.x + cell.x) / 2 }) };
  });
}

/**
 * The ways to give each table cell to a row name, the likeliest first. They differ by a shear, which covers the
 * slope that the lines themselves do not show.
 */
export function layoutsOf(lines: readonly TextLine[], { names, amounts }: Tokens): Row[][] {
  const slopeAt = slopeField(lines);
  const cells = amounts
    .filter((amount) => !amount.after && !amount.inSentence && amount.unit !== 'other')
    .map((amount) => ({ amount, reaches: reachesOf(amount, names, slopeAt) }));

  const fits = SHEARS.map((shear) => {
    const owners: Owners = new Map();
    let misfit = Math.abs(shear) * 20;
    for (const { amount, reaches } of cells) {
      const drift = (reach: (typeof reaches)[number]) => Math.abs(reach.drift - shear * reach.across);
      const nearest = least(
        reaches,
        (reach) => drift(reach) + 0.02 * reach.across + (reach.name.inProse ? 0.5 : 0),
      );
      if (nearest && drift(nearest) <= MAX_DRIFT)
        owners.set(amount, { name: nearest.name, isLevel: drift(nearest) <= LEVEL });
      misfit += nearest ? Math.min(drift(nearest), LEVEL) : 0;
    }
    return { owners, misfit };
  });

  return fits
    .filter(
      ({ misfit }, i) =>
        misfit <= (fits[i - 1]?.misfit ?? Infinity) && misfit < (fits[i + 1]?.misfit ?? Infinity),
    )
    .sort((a, b) => a.misfit - b.misfit)
    .slice(0, MAX_LAYOUTS)
    .map(({ owners }) => names.map((name) => rowOf(name, amounts, owners)));
}

function rowOf(name: Name, all: Amount[], owners: Owners): Row {
  const usable = all.filter(({ unit }) => unit !== 'other');
  const own = usable
    .filter((amount) => (amount.after ?? owners.get(amount)?.name) === name)
    .sort((a, b) => a.x - b.x);
  const level = own.filter((amount) => amount.after ?? owners.get(amount)?.isLevel);
  // Kilojoules and calories are often stacked beside one name.
  if (own.length > 0)
    return {
      name,
      amounts: level.length > 0 && name.kind !== 'energy' ? level : own,
      isAskew: level.length === 0,
    };

  // In running text the amount may open the next line.
  const opensNextLine = ({ x, y, after, inSentence }: Amount) =>
    !after &&
    !inSentence &&
    x < name.left &&
    y - name.y > 0.5 * name.height &&
    y - name.y < 1.6 * name.height;
  return {
    name,
    amounts: usable.filter((amount) => opensNextLine(amount) && !owners.has(amount)).slice(0, 1),
    isAskew: false,
  };
}

/** Takes out the slope that all lines share. */
export function levelled(lines: readonly TextLine[]): TextLine[] {
  const guides = guidesOf(lines);
  const slope =
    sumOf(guides, ({ length, slope }) => length * slope) / (sumOf(guides, ({ length }) => length) || 1);
  const middle = sumOf(guides, ({ x }) => x) / (guides.length || 1);
  return lines.map((line) => ({
    ...line,
    glyphs: line.glyphs.map((glyph) => ({ ...glyph, y: glyph.y - slope * (glyph.x - middle) })),
  }));
}
