import rows from '../../data/food-table.json' with { type: 'json' };
import type { Food } from './food.ts';
import { parseFoodRows } from './food-row.ts';

const foods = parseFoodRows(rows);

/** Every USDA food. It is large, so the app imports this module only when it is needed. */
export const foodTable = (): readonly Food[] => foods;
