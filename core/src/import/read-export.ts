import { normalizeName } from '../text/normalize.ts';
import { isDayFirst } from './dates.ts';
import type { DrinkEntry, Entry, FoodEntry, Placed, SkippedEntry, WeighIn } from './entry.ts';
import { CRONOMETER } from './formats/cronometer.ts';
import { LOSE_IT } from './formats/lose-it.ts';
import { MACROFACTOR } from './formats/macrofactor.ts';
import { MYFITNESSPAL } from './formats/myfitnesspal.ts';
import { OPEN_NUTRI_TRACKER, readOpenNutriTracker } from './formats/open-nutri-tracker.ts';
import { readWaistline, WAISTLINE } from './formats/waistline.ts';
import type { ImportFormat } from './import-batch.ts';
import type { JsonFile, Source } from './open-file.ts';
import { ImportError } from './problems.ts';
import { type Answers, type Ask, createQuestions, type Question } from './questions.ts';
import { cellsOf, readTable } from './read-table.ts';
import type { Table } from './table.ts';

/** The first that fits is used, so the more particular come first. */
const LAYOUTS = [
  ...OPEN_NUTRI_TRACKER,
  ...LOSE_IT,
  ...CRONOMETER,
  ...MACROFACTOR,
  ...MYFITNESSPAL,
  ...WAISTLINE,
];

/** The key is the same whenever the same entry is exported again, and differs for two equal bananas. */
export type Keyed<T> = T & { key: string };
export type SkippedRow = Placed<SkippedEntry> & { file: string };

export interface DiaryExport {
  format: ImportFormat;
  foods: Keyed<FoodEntry>[];
  water: Keyed<DrinkEntry>[];
  weights: WeighIn[];
  skipped: SkippedRow[];
  /** What the file leaves open. The entries follow the answers given, and otherwise a guess. */
  questions: Question[];
}

interface Part {
  file: string;
  format: ImportFormat;
  entries: Placed[];
}

function readJson({ name, json }: JsonFile): Part[] {
  const waistline = readWaistline(json);
  const entries = (waistline ?? readOpenNutriTracker(json))?.map((entry, at) => ({ ...entry, row: at + 1 }));
  return entries ? [{ file: name, format: waistline ? 'waistline' : 'opennutritracker', entries }] : [];
}

function readParts(sources: readonly Source[], ask: Ask): Part[] {
  const fromJson = sources.filter((source) => 'json' in source).flatMap(readJson);
  const tables = sources
    .filter((source): source is Table => 'rows' in source)
    .flatMap((table) => {
      const layout = LAYOUTS.find(({ fits }) => fits(table));
      // A CSV beside an app's JSON repeats it with less detail.
      return layout && !fromJson.some(({ format }) => format === layout.format) ? [{ table, layout }] : [];
    });
  const dayFirst = isDayFirst(new Set(tables.flatMap(({ table }) => cellsOf(table, 'date'))), ask);
  return fromJson.concat(
    tables.map(({ table, layout }) => ({
      file: table.name,
      format: layout.format,
      entries: readTable(table, layout, dayFirst, ask),
    })),
  );
}

const ofKind = <K extends Entry['kind']>({ entries }: Part, kind: K) =>
  entries.filter((entry): entry is Placed & { kind: K } => entry.kind === kind);

/** Amounts are left out of the key, so an entry that was edited over there does not arrive a second time. */
function keyed<T extends FoodEntry | DrinkEntry>(format: ImportFormat, parts: T[][]): Keyed<T>[] {
  const byKey = new Map<string, Keyed<T>>();
  for (const entries of parts) {
    const occurrences = new Map<string, number>();
    for (const entry of entries) {
      const what =
        entry.kind === 'food'
          ? `${normalizeName(entry.meal ?? '')}|${normalizeName(entry.name ?? '')}`
          : entry.kind;
      const identity = `${format}|${entry.date}|${what}`;
      occurrences.set(identity, (occurrences.get(identity) ?? 0) + 1);
      const key = `${identity}|${occurrences.get(identity)}`;
      if (!byKey.has(key)) byKey.set(key, Object.assign(entry, { key }));
    }
  }
  return [...byKey.values()];
}

/** Everything that an opened file holds, or an `ImportError` that says why it holds nothing. */
export function readExport(sources: readonly Source[], answers: Answers = {}): DiaryExport {
  const { questions, ask } = createQuestions(answers);
  const parts = readParts(sources, ask);
  const withAny = (kind: Entry['kind']) =>
    parts.find(({ entries }) => entries.some((entry) => entry.kind === kind));
  const format = (withAny('food') ?? withAny('dayTotal') ?? parts[0])?.format;
  if (!format) throw new ImportError('unknownFormat');

  const eaten = keyed(
    format,
    parts.map((part) => ofKind(part, 'food')),
  );
  const detailedDays = new Set(eaten.map(({ date }) => date));
  const totals = keyed(
    format,
    parts.map((part) => ofKind(part, 'dayTotal')),
  );
  const weights = new Map(
    parts.flatMap((part) => ofKind(part, 'weight')).map((entry) => [entry.date, entry]),
  );
  return withEntries({
    format,
    foods: [...eaten, ...totals.filter(({ date }) => !detailedDays.has(date))],
    water: keyed(
      format,
      parts.map((part) => ofKind(part, 'water')),
    ),
    weights: [...weights.values()],
    skipped: parts.flatMap((part) => ofKind(part, 'skipped').map((entry) => ({ ...entry, file: part.file }))),
    questions,
  });
}

function withEntries(read: DiaryExport): DiaryExport {
  // With a question open, another answer may yet make the rows readable.
  if (read.foods.length + read.water.length + read.weights.length + read.questions.length > 0) return read;
  const unreadable = read.skipped.find(({ reason }) => reason === 'date' || reason === 'number');
  throw unreadable ? new ImportError('noReadableRows', unreadable.value) : new ImportError('noRows');
}
