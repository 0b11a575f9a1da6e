import type { ImportFormat } from '@tracker/core/import/import-batch';

export const APP_NAMES: Record<ImportFormat, string> = {
  myfitnesspal: 'MyFitnessPal',
  cronometer: 'Cronometer',
  loseit: 'Lose It',
  macrofactor: 'MacroFactor',
  waistline: 'Waistline',
  opennutritracker: 'OpenNutriTracker',
};
