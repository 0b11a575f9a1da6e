import { kcalFromMacros, type NutrientKey, type Nutrients } from '../nutrition/nutrients.ts';
import { KJ_PER_KCAL } from '../logging/quick-add.ts';
import { isAmbiguousDecimal } from '../text/decimal.ts';
import { isUnknown } from './numbers.ts';

/** The names that each nutrient's column has in any of the exports. */
export const NUTRIENT_COLUMNS: Record<NutrientKey, string[]> = {
  kcal: ['calories', 'calories kcal', 'energy kcal', 'food cals'],
  proteinG: ['protein g'],
  fatG: ['fat g'],
  carbsG: ['carbohydrates g', 'carbs g'],
  fiberG: ['fiber g', 'fiber'],
  sugarG: ['sugars g', 'sugar g', 'sugar'],
  sodiumMg: ['sodium mg'],
  saturatedFatG: ['saturated fat g', 'saturated g', 'saturated fat'],
};
export const KJ_COLUMNS = ['energy kj', 'kilojoules kj'];
const OPTIONAL_NUTRIENTS = (Object.keys(NUTRIENT_COLUMNS) as NutrientKey[]).filter((key) => key !== 'kcal');

/** Macros with this many times the row's energy show that its mark groups thousands. */
const GROUPED_FROM = 100;

export class UnreadableNumber extends Error {}

/** One dated row of a table, read by column name. Of several names, the first that the table has is used. */
export class Row {
  readonly date: string;
  readonly #cells: readonly string[];
  readonly #columns: ReadonlyMap<string, number>;
  readonly parseNumber: (text: string) => number | undefined;

  constructor(
    date: string,
    cells: readonly string[],
    { columns, parseNumber }: { columns: ReadonlyMap<string, number>; parseNumber: Row['parseNumber'] },
  ) {
    this.date = date;
    this.#cells = cells;
    this.#columns = columns;
    this.parseNumber = parseNumber;
  }

  text(...names: string[]): string {
    for (const name of names) {
      const position = this.#columns.get(name);
      if (position !== undefined) return this.#cells[position]?.trim() ?? '';
    }
    return '';
  }

  /** A figure that the row cannot do without: anything but a number or a blank rejects the row. */
  number(...names: string[]): number | undefined {
    const text = this.text(...names);
    const value = this.parseNumber(text);
    if (value === undefined && !isUnknown(text)) throw new UnreadableNumber(text);
    return value;
  }

  optionalNumber(...names: string[]): number | undefined {
    return this.parseNumber(this.text(...names));
  }

  nutrients(): Nutrients {
    const kcal = this.number(...NUTRIENT_COLUMNS.kcal);
    const kj = kcal === undefined ? this.number(...KJ_COLUMNS) : undefined;
    const totals: Nutrients = { kcal: kj === undefined ? kcal : kj / KJ_PER_KCAL };
    for (const key of OPTIONAL_NUTRIENTS) totals[key] = this.optionalNumber(...NUTRIENT_COLUMNS[key]);
    // A spreadsheet can give the macros decimal commas and leave Lose It's "1,050" as it was.
    if (
      kcal &&
      kcal * GROUPED_FROM < kcalFromMacros(totals) &&
      isAmbiguousDecimal(this.text(...NUTRIENT_COLUMNS.kcal))
    )
      totals.kcal = Math.round(kcal * 1000);
    return totals;
  }

  isDeleted(): boolean {
    return /^(1(\.0+)?|true|yes)\.?$/i.test(this.text('deleted').normalize('NFKC'));
  }
}
