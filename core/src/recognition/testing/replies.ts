import type { RecognitionResult } from '../contract.ts';

/** 142 + 89 = 231 kcal. */
export const OATMEAL_REPLY: RecognitionResult = {
  kind: 'food',
  name: 'Oatmeal with banana',
  mealType: 'breakfast',
  timeOfDay: 'morning',
  tags: ['fruit'],
  fingerprint: { model: 'fixed', vector: 'fwAAAA==' },
  items: [
    {
      name: 'Oatmeal',
      grams: 200,
      confidence: 0.92,
      per100g: { kcal: 71, proteinG: 2.5, fatG: 1.5, carbsG: 12 },
      foodRef: 'oatmeal',
      alternatives: [],
    },
    {
      name: 'Banana',
      grams: 100,
      confidence: 0.4,
      per100g: { kcal: 89, proteinG: 1.1, fatG: 0.3, carbsG: 22.8 },
      foodRef: 'banana',
      alternatives: [
        {
          name: 'Mango',
          grams: 100,
          per100g: { kcal: 60, proteinG: 0.8, fatG: 0.4, carbsG: 15 },
          foodRef: 'mango',
        },
      ],
    },
  ],
};

export const NO_FOOD_REPLY: RecognitionResult = {
  ...OATMEAL_REPLY,
  kind: 'no-food',
  name: '',
  tags: [],
  items: [],
};
