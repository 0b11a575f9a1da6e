import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import { normalizeName } from '@tracker/core/text/normalize';

const photoOf = (thing: string) => `a photo of ${thing}.`;
/** Joins wordings of one thing. They ship as one mean embedding, in which the quirks of each count for less. */
export const OR = ' | ';
export const namePrompt = (name: string) => [name, photoOf(`${name}, a type of food`)].join(OR).toLowerCase();
export const foodPrompt = (food: CatalogueFood) => namePrompt(food.look ?? food.name);

/** Synonyms that keep a word of the name and add another, as "cheese pizza" does for "Pizza". */
export function fullerNames({ name, synonyms, role }: CatalogueFood) {
  const words = normalizeName(name).split(' ');
  const isFuller = (other: string[]) =>
    other.length >= words.length && other.some((word) => words.includes(word));
  return role === 'main' ? synonyms.filter((synonym) => isFuller(normalizeName(synonym).split(' '))) : [];
}

const list = (things: string) => things.split(/,\s+/).map(photoOf);

export const NON_FOOD_PROMPTS =
  list(`a person, a selfie, a dog, a cat, a bird, a wild animal, an insect, a reptile,
  a fish swimming underwater, an underwater scene, a pet, a farm animal, a car, a vehicle, an aircraft, a boat,
  a building, a street, a landscape, a room, furniture, clothing, shoes, a tool, a machine, a kitchen appliance,
  an electronic device, a screen, a document, a book, a toy, a musical instrument, sports equipment, a flower,
  a plant, cosmetics, a household object, a blank wall, a plain colour, random noise`);
export const EMPTY_PLATE_PROMPT = photoOf('an empty plate');

const COUNTED = [
  ['apple', 'apples'],
  ['cookie', 'cookies'],
  ['slice of pizza', 'slices of pizza'],
  ['egg', 'eggs'],
  ['dumpling', 'dumplings'],
  ['sausage', 'sausages'],
] as const;
const NUMBERS = ['one', 'two', 'three', 'four', 'six'];
export const COUNTS = [1, 2, 3, 4, 6];

/** One group for each of COUNTS, then one for too many to count. Averaging a group leaves only its number. */
export const COUNT_PROMPTS = [...NUMBERS, 'a pile of'].map((number) =>
  COUNTED.map(([one, many]) => photoOf(`${number} ${number === 'one' ? one : many}`)),
);

/** A whole pizza is "one" too, so slices need their own sentences. */
export const PIZZA_COUNT_PROMPTS = [
  ...NUMBERS.map((number) => [photoOf(`${number} ${number === 'one' ? 'slice' : 'slices'} of pizza`)]),
  [photoOf('a whole pizza')],
];

/** Sentences with a quality, then sentences without it. */
export type Contrast = [string[], string[]];

const SAUCY = ['curry', 'stir-fry', 'stew', 'a meat dish'];
export const RICE_CONTRAST: Contrast = [
  SAUCY.map((dish) => photoOf(`${dish} served over rice`)),
  SAUCY.map(photoOf),
];

export const SIZE_CONTRASTS: Contrast[] = [
  [
    list('a huge heaped portion of food, a very large meal, an overflowing plate of food'),
    list('a tiny portion of food, a very small meal, a nearly empty plate of food'),
  ],
  [
    ['greasy deep-fried high-calorie food', 'a rich, heavy meal'].map(photoOf),
    ['steamed low-calorie food', 'a light, healthy meal'].map(photoOf),
  ],
  [list('a combo meal with several different dishes'), list('a meal of one single dish')],
];

/** Food, bare dishware and anything else: the first guess that the surface probe is fitted to. */
export const SURFACE_PROMPTS = [
  list('food, a cooked dish, fruit, vegetables, bread, meat, rice, soup, salad, dessert, noodles, pizza'),
  list('an empty plate, an empty bowl, a white plate, an empty container'),
  list(`a table, a tray, a wall, a hand, a person, cutlery, a napkin, the floor, a dark background,
    a wooden surface, paper`),
];
