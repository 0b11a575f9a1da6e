import type { VolumeUnit } from '../settings/settings.ts';

const ML_PER_US_FL_OZ = 29.5735;

/** For display: whole millilitres, or fluid ounces to a tenth. */
export const fromMl = (ml: number, unit: VolumeUnit) =>
  unit === 'ml' ? Math.round(ml) : Math.round((ml / ML_PER_US_FL_OZ) * 10) / 10;

export const toMl = (amount: number, unit: VolumeUnit) =>
  Math.round(unit === 'ml' ? amount : amount * ML_PER_US_FL_OZ);

/** Round amounts in the user's own unit: a cup, a glass and a bottle. */
const QUICK_AMOUNTS = { ml: [150, 250, 500], floz: [5, 8, 16] } as const;

export const quickAddVolumes = (unit: VolumeUnit) => QUICK_AMOUNTS[unit].map((amount) => toMl(amount, unit));
export const glassMl = (unit: VolumeUnit) => toMl(QUICK_AMOUNTS[unit][1], unit);
