import { clamp } from '../nutrition/clamp.ts';
import { TARGET_RANGES, type Targets } from '../goals/goal.ts';
import type { Profile } from './profile.ts';

const SEX_TERM = { female: -161, male: 5, unstated: -78 };
const ACTIVITY_FACTOR = { sitting: 1.2, light: 1.375, active: 1.55, athlete: 1.725 };
const KCAL_FLOOR = { female: 1200, male: 1500, unstated: 1350 };
const LOWEST_BMI_FOR_LOSING = 20;
/** Protein follows lean mass, so weight above this BMI adds none. */
const HIGHEST_BMI_FOR_PROTEIN = 27;

const kgAtBmi = (bmi: number, { heightCm }: Profile) => bmi * (heightCm / 100) ** 2;
const roundTo = (step: number, value: number) => Math.round(value / step) * step;

/** Mifflin-St Jeor. */
export const restingKcal = (profile: Profile, kg: number) =>
  10 * kg + 6.25 * profile.heightCm - 5 * profile.age + SEX_TERM[profile.sex];

export const isSafeToLose = (profile: Profile, kg: number) => kg >= kgAtBmi(LOWEST_BMI_FOR_LOSING, profile);

function kcalTarget(profile: Profile, kg: number, expenditure: number): number {
  const deficit = isSafeToLose(profile, kg) ? Math.min(500, 0.2 * expenditure) : 0;
  const change = { lose: -deficit, maintain: 0, gain: 250 }[profile.aim];
  const floor = Math.max(KCAL_FLOOR[profile.sex], Math.ceil(restingKcal(profile, kg) / 10) * 10);
  return clamp(roundTo(10, expenditure + change), { min: floor, max: TARGET_RANGES.kcal.max });
}

/** Daily targets for a body and its aim. Pass `expenditure` once the diary has measured it. */
export function calculateTargets(
  profile: Profile,
  kg: number,
  expenditure = restingKcal(profile, kg) * ACTIVITY_FACTOR[profile.activity],
): Targets {
  const kcal = kcalTarget(profile, kg, expenditure);
  const proteinG = roundTo(5, 1.6 * Math.min(kg, kgAtBmi(HIGHEST_BMI_FOR_PROTEIN, profile)));
  const carbsG = clamp(roundTo(5, (0.7 * kcal - 4 * proteinG) / 4), TARGET_RANGES.carbsG);
  const fatG = Math.round((kcal - 4 * proteinG - 4 * carbsG) / 9);
  return { kcal, proteinG, fatG, carbsG, waterMl: clamp(roundTo(50, 30 * kg), { min: 1500, max: 3500 }) };
}
