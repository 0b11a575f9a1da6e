import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import { type Finding, kcalOf } from './finding.ts';
import { argMax, LOGIT_SCALE } from './odds.ts';
import { foodPrompt, fullerNames, namePrompt } from './prompts.ts';
import { isEmbedded, textEmbedding } from './text-bank.ts';
import { dot, type Vector } from './vectors.ts';

/** More would not fit one line of the diary. */
const MAX_WORDS = 6;
/** These start with the name of a place or a person. */
const PROPER =
  /^(French|Greek|Caesar|Thai|Korean|Japanese|Chinese|Mexican|Spanish|Swiss|Swedish|Belgian|Brussels|Italian|Irish|Turkish|Russian|Yorkshire|Hawaiian|Cuban|Peking|[A-Z]{2})/;

function bestName(food: CatalogueFood, embedding: Vector) {
  const logitOf = (prompt: string) =>
    isEmbedded(prompt) ? LOGIT_SCALE * dot(textEmbedding(prompt), embedding) : 0;
  const names = [food.name, ...fullerNames(food)];
  if (names.length === 1 || !food.visible) return food.name;
  const logits = names.map((name, i) => logitOf(i ? namePrompt(name) : foodPrompt(food)));
  return names[argMax(logits)]!.replace(/^./, (letter) => letter.toUpperCase());
}

const inSentence = (name: string) =>
  PROPER.test(name) ? name : name.replace(/^./, (letter) => letter.toLowerCase());

function joined([main, ...others]: string[]) {
  const sides = others.map(inSentence).join(' and ');
  return sides ? `${main}${main!.includes(' with ') ? ' and ' : ' with '}${sides}` : main!;
}

/** The first food, then as many of the others as fit: "Curry with rice and naan". */
export function mealName([main, ...rest]: Finding[], embedding: Vector, { keepName = false } = {}) {
  if (!main) return '';
  const others = rest
    .filter(({ food }) => food.role !== 'condiment')
    .sort((a, b) => kcalOf([b]) - kcalOf([a]));
  const names = [
    keepName ? main.food.name : bestName(main.food, embedding),
    ...others.map(({ food }) => food.name),
  ];
  const options = [3, 2].map((count) => joined(names.slice(0, count)));
  return options.find((name) => name.split(' ').length <= MAX_WORDS) ?? names[0]!;
}
