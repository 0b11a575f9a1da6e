import { MAIN_NUTRIENTS } from '@tracker/core/labels/main-nutrients';
import { type LabelReading, parseLabel } from '@tracker/core/labels/parse-label';
import type { TextLine } from '@tracker/core/labels/text-line';
import {
  type LinePlace,
  type Page,
  readPlaces,
  type TextReader,
  turned,
} from '../../models/ocr/text-reader.ts';
import { imageOf, type Photo } from '../photo.ts';

export interface PackageText {
  label: LabelReading | undefined;
  /** Whatever was read on the way. */
  lines: TextLine[];
}

const DETECTION_AREA = 420_000;
/** In line heights. A table's cells and row names are short, and the paragraphs around it are long. */
const SHORT_LINE = 11;
const BUDGET = { short: 450, batch: 30, rest: 260 };
const LINES_AROUND_TABLE = { above: 11, below: 4.5, beside: 4 };

const doubtsOf = (label: LabelReading | undefined) =>
  label ? label.doubtful.length + (label.balanced ? 0 : MAIN_NUTRIENTS.length) : Infinity;

/** Reads no more of the package than it takes to settle the table, since each line costs a model pass. */
export async function readLabel(reader: TextReader, photo: Photo): Promise<PackageText> {
  let best: (PackageText & { angle: number }) | undefined;
  for await (const page of reader.pages(photo, DETECTION_AREA)) {
    const text = await readPage(page);
    if (!best || doubtsOf(text.label) < doubtsOf(best.label)) best = { ...text, angle: page.angle };
    if (best.label) break;
  }
  if (!best?.label || !needsCloserLook(best.label)) return best ?? { label: undefined, lines: [] };

  for await (const page of reader.pages(await cropAround(photo, best.label, best.angle), DETECTION_AREA)) {
    const { label } = await readPage(page);
    return { lines: best.lines, label: doubtsOf(label) < doubtsOf(best.label) ? label : best.label };
  }
  return best;
}

const needsCloserLook = ({ doubtful }: LabelReading) => MAIN_NUTRIENTS.some((key) => doubtful.includes(key));

/** From the top down, stopping a little under a table that adds up: vitamins and footnotes follow it. */
async function readShortLines(places: LinePlace[]) {
  const short = places.filter(({ cost }) => cost <= SHORT_LINE).sort((a, b) => a.y - b.y);
  const lines: TextLine[] = [];
  let label: LabelReading | undefined;
  for (let spent = 0; spent < BUDGET.short && lines.length < short.length; spent += BUDGET.batch) {
    const bottom = label?.balanced ? tableArea(label).bottom : Infinity;
    const batch = short.slice(lines.length).filter(({ y }) => y < bottom);
    if (batch.length === 0) break;
    lines.push(...(await readPlaces(batch, BUDGET.batch)));
    label = parseLabel(lines);
  }
  return { lines, label };
}

async function readPage({ places }: Page): Promise<PackageText> {
  const { lines, label: first } = await readShortLines(places);
  const unread = places.filter(({ cost }) => cost > SHORT_LINE).sort((a, b) => a.cost - b.cost);

  const beside = first ? unread.filter((place) => isInTable(place, first)) : [];
  lines.push(...(await readPlaces(beside, BUDGET.rest)));
  const second = parseLabel(lines);
  if (second?.balanced) return { lines, label: second };

  const others = unread.filter((place) => !beside.includes(place));
  lines.push(...(await readPlaces(others, BUDGET.rest)));
  return { lines, label: parseLabel(lines) };
}

/** The macros' rows, with room for the headings and the serving size above them. */
function tableArea({ bounds: { left, top, right, bottom, lineHeight } }: LabelReading) {
  const { above, below, beside } = LINES_AROUND_TABLE;
  return {
    left: left - beside * lineHeight,
    right: Math.max(right, left + 10 * lineHeight) + beside * lineHeight,
    top: top - above * lineHeight,
    bottom: bottom + below * lineHeight,
  };
}

function isInTable({ left, right, y }: LinePlace, label: LabelReading) {
  const { top, bottom } = tableArea(label);
  const { bounds } = label;
  return (
    y > top &&
    y < Math.min(bottom, bounds.bottom + 2.5 * bounds.lineHeight) &&
    left < bounds.right &&
    right > bounds.left
  );
}

async function cropAround(photo: Photo, label: LabelReading, angle: number): Promise<Photo> {
  const area = tableArea(label);
  const corners = [area.left, area.right].flatMap((x) =>
    [area.top, area.bottom].map((y) => turned({ x, y }, -angle)),
  );
  const span = (values: number[], limit: number) => {
    const from = Math.min(limit - 2, Math.max(0, Math.floor(Math.min(...values))));
    return [from, Math.max(2, Math.min(limit, Math.ceil(Math.max(...values))) - from)] as const;
  };
  const [left, width] = span(
    corners.map(({ x }) => x),
    photo.width,
  );
  const [top, height] = span(
    corners.map(({ y }) => y),
    photo.height,
  );
  return {
    width,
    height,
    pixels: await imageOf(photo).extract({ left, top, width, height }).raw().toBuffer(),
  };
}
