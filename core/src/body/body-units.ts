import type { Settings } from '../settings/settings.ts';

type WeightUnit = Settings['weightUnit'];

const KG_PER_LB = 0.45359237;
export const CM_PER_INCH = 2.54;

export const fromKg = (kg: number, unit: WeightUnit) => (unit === 'kg' ? kg : kg / KG_PER_LB);
export const toKg = (weight: number, unit: WeightUnit) => (unit === 'kg' ? weight : weight * KG_PER_LB);
