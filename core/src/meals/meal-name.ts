import { itemNutrients } from '../nutrition/totals.ts';
import { MAX_NAME_LENGTH, type MealItem } from './meal-item.ts';

const NAMED_ITEMS = 3;

const kcalOf = (item: MealItem) => itemNutrients(item).kcal ?? 0;

/** Table foods read "Oats, regular, cooked"; in a list, the first part is enough. */
const headOf = (name: string) => name.split(', ')[0] || name;

/** The foods that bring the most energy, joined by signs so that the name suits any language. */
export function nameOfItems(items: readonly MealItem[]): string {
  if (items.length <= 1) return items[0]?.name ?? '';
  const byEnergy = [...items].sort((a, b) => kcalOf(b) - kcalOf(a));
  const names = [...new Set(byEnergy.map((item) => headOf(item.name)))].slice(0, NAMED_ITEMS);
  const last = names.pop() ?? '';
  return (names.length > 0 ? `${names.join(', ')} & ${last}` : last).slice(0, MAX_NAME_LENGTH).trim();
}
