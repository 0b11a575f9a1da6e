// Stands in for the models where a test needs a worker to wait, crash or misbehave. The hint is the script.
import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { jobHandlerFor } from '../workers/job.ts';

const per100g = { kcal: 130, proteinG: 2.7, fatG: 0.3, carbsG: 28 };
const item = (name, grams) => ({ name, grams, confidence: 0.9, per100g, foodRef: 'rice', alternatives: [] });
let photosRead = 0;

export default jobHandlerFor({
  async recognize({ width, height }, { hint = '' }) {
    const [verb, argument] = hint.split(' ');
    if (verb === 'crash') process.exit(1);
    if (verb === 'stick') for (;;);
    if (verb === 'throw') throw new Error(`Could not read\n    at ${argument}`);
    if (verb === 'wait-for') while (!existsSync(argument)) await sleep(5);

    const odd = { ...item('Egg', 50), alternatives: [item('', 10), item('Tofu', 40)] };
    return {
      kind: 'food',
      name: `${width}x${height}`,
      mealType: 'lunch',
      timeOfDay: 'midday',
      tags: [`photo ${photosRead++}`],
      fingerprint: { model: 'scripted', vector: 'AAAA' },
      items: { odd: [item('Rice', 150), item('Beans', NaN), odd], junk: [item('Rice', -1)] }[verb] ?? [
        item('Rice', 150),
      ],
    };
  },
});
