import { dayTotals, mealTotals } from '../nutrition/totals.ts';
import { type DiaryContents, RECORD_KINDS } from './contents.ts';
import { groupByDate } from './group-by-date.ts';
import { FORMAT_VERSION } from './migrations.ts';

export const APP_MARK = 'ai-food-water-tracker';

const RECORDS_PER_PIECE = 200;

function* list(name: string, records: readonly unknown[]) {
  yield `,\n"${name}": [`;
  for (let start = 0; start < records.length; start += RECORDS_PER_PIECE) {
    const lines = records
      .slice(start, start + RECORDS_PER_PIECE)
      .map((record) => `\n${JSON.stringify(record)}`);
    yield (start > 0 ? ',' : '') + lines.join(',');
  }
  yield '\n]';
}

/** The export, in pieces, one record a line. `days` and each meal's `totals` are for readers; a restore ignores them. */
export function* writeJson(contents: DiaryContents, exportedAt: string): Generator<string> {
  const dated = groupByDate(contents);
  const days = dated.map(({ localDate, meals, water }) => {
    const { nutrients, fluidMl } = dayTotals(meals, water);
    return { localDate, ...nutrients, fluidMl };
  });
  const lists = {
    ...contents,
    meals: dated.flatMap((day) => day.meals).map((meal) => ({ ...meal, totals: mealTotals(meal.items) })),
    water: dated.flatMap((day) => day.water),
  };

  yield JSON.stringify({
    app: APP_MARK,
    version: FORMAT_VERSION,
    exportedAt,
    settings: contents.settings,
  }).slice(0, -1);
  yield* list('days', days);
  for (const kind of RECORD_KINDS) yield* list(kind, lists[kind]);
  yield '\n}\n';
}
