import type { DayTotals } from '../nutrition/totals.ts';
import type { Targets } from './goal.ts';

const KCAL_TOLERANCE = 0.1;

/** Energy is met within 10% either way, so eating too little earns no tick. Water is met at or above. */
export const targetsMet = ({ nutrients, fluidMl }: DayTotals, targets: Targets) => ({
  kcal: Math.abs((nutrients.kcal ?? 0) - targets.kcal) <= KCAL_TOLERANCE * targets.kcal,
  water: fluidMl >= targets.waterMl,
});
