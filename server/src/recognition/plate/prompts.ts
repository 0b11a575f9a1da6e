import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';

const foodPrompt = (name: string) => `a photo of ${name.toLowerCase()}, a type of food.`;

export const foodPrompts = (food: CatalogueFood) => [foodPrompt(food.look ?? food.name)];

export const NON_FOOD_PROMPTS = [
  'a person',
  'a selfie',
  'a dog',
  'a cat',
  'a bird',
  'a wild animal',
  'an insect',
  'a reptile',
  'a fish swimming underwater',
  'a car',
  'a vehicle',
  'a boat',
  'a building',
  'a street',
  'a landscape',
  'a room',
  'furniture',
  'clothing',
  'shoes',
  'a tool',
  'a machine',
  'an electronic device',
  'a screen',
  'a document',
  'a toy',
  'a musical instrument',
  'sports equipment',
  'a flower',
  'a plant',
  'an empty plate',
  'a household object',
  'a blank wall',
  'a plain colour',
  'random noise',
].map((thing) => `a photo of ${thing}.`);
