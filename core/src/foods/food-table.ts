import { z } from 'zod';
import data from '../../data/food-table.json' with { type: 'json' };
import { type Food, foodSchema } from './food.ts';
import { type FoodRow, fromFoodRow } from './food-row.ts';

const rows = z.array(z.tuple([z.string(), z.string()], z.unknown())).parse(data) as FoodRow[];

/** A row is decoded and checked when it is first used: doing all of them would double the time to load. */
export class TableEntry {
  private readonly row: FoodRow;
  private decoded: Food | undefined;

  constructor(row: FoodRow) {
    this.row = row;
  }

  get foodRef() {
    return this.row[0];
  }

  get name() {
    return this.row[1];
  }

  get food() {
    return (this.decoded ??= foodSchema.parse(fromFoodRow(this.row)));
  }
}

const entries = rows.map((row) => new TableEntry(row));

/** Every USDA food. The table is large, so the app imports this module only when it is needed. */
export const tableEntries = (): readonly TableEntry[] => entries;
export const foodTable = (): Food[] => entries.map(({ food }) => food);
