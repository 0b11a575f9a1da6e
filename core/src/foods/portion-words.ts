import type { Language } from '../settings/language.ts';
import type { PortionUnit } from './catalogue-food.ts';

const PORTION_WORDS: Record<PortionUnit, Record<Exclude<Language, 'en'>, string>> = {
  serving: { es: 'ración', de: 'Portion', fr: 'portion', zh: '份' },
  piece: { es: 'unidad', de: 'Stück', fr: 'pièce', zh: '个' },
  slice: { es: 'rebanada', de: 'Scheibe', fr: 'tranche', zh: '片' },
  bowl: { es: 'bol', de: 'Schale', fr: 'bol', zh: '碗' },
  cup: { es: 'taza', de: 'Tasse', fr: 'tasse', zh: '杯' },
  tbsp: { es: 'cucharada', de: 'EL', fr: 'c. à soupe', zh: '汤匙' },
  tsp: { es: 'cucharadita', de: 'TL', fr: 'c. à café', zh: '茶匙' },
  glass: { es: 'vaso', de: 'Glas', fr: 'verre', zh: '玻璃杯' },
  can: { es: 'lata', de: 'Dose', fr: 'canette', zh: '罐' },
  bottle: { es: 'botella', de: 'Flasche', fr: 'bouteille', zh: '瓶' },
  shot: { es: 'chupito', de: 'Shot', fr: 'shot', zh: '小杯' },
  scoop: { es: 'bola', de: 'Kugel', fr: 'boule', zh: '勺' },
  handful: { es: 'puñado', de: 'Handvoll', fr: 'poignée', zh: '把' },
};

const BY_LABEL = new Map(Object.entries(PORTION_WORDS));

/** USDA's longer labels, such as "cup, chopped", stay in English like the names of its foods. */
export const localPortionLabel = (label: string, language: Language) =>
  language === 'en' ? label : (BY_LABEL.get(label)?.[language] ?? label);
