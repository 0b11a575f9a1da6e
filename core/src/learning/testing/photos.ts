import { newPhotoMeal, withRecognition } from '../../meals/status.ts';

const DIMENSIONS = 128;

function noise(seed: number) {
  let state = seed * 7919 + 13;
  return Array.from({ length: DIMENSIONS }, () => {
    state = Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) + 0x297a2d39;
    return (state >>> 8) / 2 ** 23 - 1;
  });
}

/** Photos of one `look` are alike whatever the `shot`; those of different looks are unrelated. */
export function fingerprintOf(look: number, shot = 0, model = 'test') {
  const jitter = noise(1e6 + look * 1000 + shot);
  const vector = Int8Array.from(noise(look), (value, at) => 100 * value + 20 * jitter[at]!);
  return { model, vector: Buffer.from(vector.buffer).toString('base64') };
}

export const FOODS = {
  rice: { name: 'Rice', foodRef: 'rice', per100g: { kcal: 130 } },
  curry: { name: 'Chicken curry', foodRef: 'curry', per100g: { kcal: 150 } },
  tofu: { name: 'Tofu curry', foodRef: 'tofu', per100g: { kcal: 110 } },
  pasta: { name: 'Pasta', foodRef: 'pasta', per100g: { kcal: 160 } },
  cola: { name: 'Cola', foodRef: 'cola', per100g: { kcal: 42 }, volumeMl: 330 },
};

let photosTaken = 0;

/** A meal as the server's reply leaves it, each one later than the last. */
export function recognized(look: number, grams: Partial<Record<keyof typeof FOODS, number>>, name = 'Plate') {
  const shot = ++photosTaken;
  let ids = 0;
  const stamp = { now: new Date(Date.UTC(2026, 0, 1, shot)), newId: () => `${shot}.${++ids}` };
  const items = Object.entries(grams).map(([food, grams]) => ({
    ...FOODS[food as keyof typeof FOODS],
    grams,
    confidence: 0.7,
    alternatives: [],
  }));
  const fingerprint = fingerprintOf(look, shot % 1000);
  return withRecognition(
    newPhotoMeal({ eatenAt: stamp.now.toISOString() }, stamp),
    { kind: 'food', name, mealType: 'lunch', timeOfDay: 'midday', tags: [], fingerprint, items },
    stamp,
  );
}
