import { shiftDate } from '../../time/local-time.ts';

const MEALS = ['Breakfast', 'Lunch', 'Snacks', 'Dinner'];
const FOODS_PER_MEAL = 4;
const OTHER_NUTRIENTS = 50;

/** A diary of 16 foods a day in Cronometer's layout, the widest of the exports. */
export function longExport(days: number) {
  const others = Array.from({ length: OTHER_NUTRIENTS }, (_, at) => `Nutrient ${at} (mg)`);
  const lines = [
    ['Day,Group,Food Name,Amount,Energy (kcal),Carbs (g),Fat (g),Protein (g)', ...others].join(),
  ];
  for (let day = 0; day < days; day++) {
    const date = shiftDate('2016-01-01', day);
    for (let at = 0; at < MEALS.length * FOODS_PER_MEAL; at++) {
      const food = (day * 7 + at * 31) % 500;
      const amount = at % 3 ? '1.00 cup' : `${100 + (food % 90)}.00 g`;
      const figures = [80 + (food % 100), 15, 4, 7, ...others.map((_, n) => ((food + n) % 97) / 7)];
      const cells = [date, MEALS[at % MEALS.length], `"Food ${food}, Cooked"`, amount];
      lines.push([...cells, ...figures.map((figure) => figure.toFixed(2))].join());
    }
  }
  return lines.join('\n') + '\n';
}
