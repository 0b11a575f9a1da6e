import type { VolumeUnit } from '../settings/settings.ts';

const ML_PER_US_FL_OZ = 29.5735;

/** For display: whole millilitres, or fluid ounces to a tenth. */
export const fromMl = (ml: number, unit: VolumeUnit) =>
  unit === 'ml' ? Math.round(ml) : Math.round((ml / ML_PER_US_FL_OZ) * 10) / 10;

export const toMl = (amount: number, unit: VolumeUnit) =>
  Math.round(unit === 'ml' ? amount : amount * ML_PER_US_FL_OZ);

/** Round amounts in the user's own unit. */
export const quickAddVolumes = (unit: VolumeUnit) =>
  (unit === 'ml' ? [150, 250, 500] : [5, 8, 16]).map((amount) => toMl(amount, unit));
