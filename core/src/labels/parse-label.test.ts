import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { recognizedItemSchema } from '../recognition/contract.ts';
import { labelItem } from './label-item.ts';
import { parseLabel } from './parse-label.ts';
import { layOut } from './testing/lay-out.ts';
import { labelsOf, LAYOUTS, saysTheSame } from './testing/sample-labels.ts';

const HIGH = 0.8;
const RUNS = Number(process.env.LABEL_RUNS ?? 40);
const itemOf = (lines) => {
  const reading = parseLabel(lines);
  return reading && labelItem(reading, 'Food');
};
const read = (text, options) => itemOf(layOut(text, options));

describe.each(Object.keys(LAYOUTS))('%s', (layout) => {
  test('is read as printed, level or at a slant', async () => {
    await fc.assert(
      fc.property(labelsOf(layout), fc.constantFrom(0, -0.06, 0.08), (label, slope) => {
        const item = read(label.text, { slope });
        expect(item.printedPer).toBe(label.printedPer);
        expect(saysTheSame(item, label), JSON.stringify(item)).toBe(true);
        if (label.serving) expect(item.grams).toBe(label.serving);
      }),
      { seed: 7, numRuns: RUNS },
    );
  });

  test('is never wrong and High after lines are lost', async () => {
    await fc.assert(
      fc.property(labelsOf(layout), fc.array(fc.nat(), { minLength: 1, maxLength: 6 }), (label, lost) => {
        const lines = layOut(label.text);
        const item = itemOf(lines.filter((_, i) => !lost.some((index) => index % lines.length === i)));
        if (item?.confidence >= HIGH) expect(saysTheSame(item, label), JSON.stringify(item)).toBe(true);
      }),
      { seed: 8, numRuns: RUNS },
    );
  });
});

const YOGURT = `
Nutrition        per 100 g
Energy           305 kJ / 73 kcal
Fat              1.0 g
Carbohydrate     12.2 g
Protein          3.7 g
Salt             0.15 g`;

test('a clean table is High, with salt turned into sodium', () => {
  expect(read(YOGURT)).toMatchObject({
    confidence: 0.95,
    doubtful: [],
    per100g: { kcal: 73, fatG: 1, carbsG: 12.2, proteinG: 3.7, sodiumMg: 60 },
  });
});

test('a nutrient that is not printed stays unknown', () => {
  expect(read(YOGURT).per100g).not.toHaveProperty('fiberG');
});

test.each(['1,550 kJ', '1550 kJ', '1 550 kJ', '1.550kJ', '1550 kcal'])(
  '%s per 100 g is never taken for kcal',
  (energy) => {
    const item = read(`per 100 g\nEnergy   ${energy}\nFat   2 g\nCarbohydrate   76 g\nProtein   12 g`);
    if (energy.endsWith('kJ')) expect(item.per100g.kcal).toBeCloseTo(370.5, 0);
    else expect(item).toMatchObject({ doubtful: expect.arrayContaining(['kcal']), confidence: 0.3 });
    expect(item.per100g.kcal ?? 0).toBeLessThan(400);
  },
);

test.each(['<0,5 g', '< 0.5g', 'less than 0.5 g'])('%s counts as half of its limit', (amount) => {
  expect(read(YOGURT.replace('1.0 g', amount)).per100g.fatG).toBe(0.25);
});

test.each(['nil', 'Trace'])('%s counts as zero', (amount) => {
  expect(read(YOGURT.replace('1.0 g', amount)).per100g.fatG).toBe(0);
});

test('a value that fails the 4/9/4 check is reported as read, flagged and Low', () => {
  const item = read(YOGURT.replace('3.7 g', '8.7 g'));
  expect(item.per100g.proteinG).toBe(8.7);
  expect(item.doubtful).toContain('proteinG');
  expect(item.confidence).toBeLessThan(0.5);
});

test.each([
  ['a lost decimal mark', '12.2 g', '122 g', 'carbsG', 12.2],
  ['a "g" read as 9', '3.7 g', '3.79', 'proteinG', 3.7],
])('%s is mended and flagged', (_, printed, misread, key, value) => {
  const item = read(YOGURT.replace(printed, misread));
  expect(item.per100g[key]).toBe(value);
  expect(item.doubtful).toEqual([key]);
  expect(item.confidence).toBeLessThan(HIGH);
});

test('digits that OCR was unsure of are flagged even when they add up', () => {
  expect(read(YOGURT, { confidence: 0.6 }).doubtful).toEqual(expect.arrayContaining(['carbsG', 'proteinG']));
});

test('misread words and zeros still find their rows', () => {
  const item = read(
    'Serving Size 8 fl oz (240mL)\nCalorles 110\nTotalFat Og\nTotal Carbohydrale 27g\nProtein Og',
  );
  expect(item).toMatchObject({
    grams: 240,
    volumeMl: 240,
    confidence: 0.95,
    per100g: { fatG: 0, carbsG: 11.25 },
  });
});

test('values per serving with no serving size ask for it', () => {
  const item = read('Amount per serving\nCalories 140\nTotal Fat 5g\nTotal Carbohydrate 19g\nProtein 4g');
  expect(item).toMatchObject({ printedPer: 'serving', doubtful: ['grams'], confidence: 0.65 });
});

test('a serving lighter than its own macros is doubted', () => {
  const item = read(
    'Serving size 1 bar (4g)\nCalories 140\nTotal Fat 5g\nTotal Carbohydrate 19g\nProtein 4g',
  );
  expect(item.doubtful).toContain('grams');
});

test('a serving column whose neighbour is cut off is not taken for 100 g', () => {
  const item = read(`
                 per serving      per 100 g
Energy           493 kJ
Protein          2.0 g
Fat              5.0 g
Carbohydrate     15.6 g`);
  expect(item.confidence).toBeLessThan(HIGH);
});

test('a digit that disagrees with the serving column is flagged', () => {
  const item = read(`
                 per 100 g    per serving 50 g
Energy           400 kcal     200 kcal
Fat              10.0 g       5.0 g
Carbohydrate     70.0 g       35.0 g
Protein          9.0 g        3.5 g`);
  expect(item.doubtful).toEqual(['proteinG']);
});

test('units in the row names, and both energies on one line, are understood', () => {
  const item = read(`
                    100 ml
Energy (kJ/kcal)    264 / 63
Fat (g)             3,4
Carbohydrate (g)    4,8
Protein (g)         3,3`);
  expect(item).toMatchObject({ volumeMl: 100, confidence: 0.95, per100g: { kcal: 63, fatG: 3.4 } });
});

test('an American label set in a wide strip is read', () => {
  const item = read(`
Nutrition Facts              Amount/serving     %DV    Amount/serving       %DV
Serving size 2 slices (56g)  Total Fat 1.5g     2%     Total Carb. 36g      13%
Calories per serving  170    Sat. Fat 0.5g      3%     Fiber 2g             7%
                             Sodium 280mg       12%    Protein 4g`);
  expect(item).toMatchObject({ grams: 56, confidence: 0.95 });
  expect(saysTheSame(item, { values: { kcal: 170, fatG: 1.5, carbsG: 36, proteinG: 4 } })).toBe(true);
});

test('a Chinese table is read', () => {
  const item = read(
    '项目        每100克    NRV%\n能量        2050千焦   24%\n蛋白质      6.5克      11%\n脂肪        22.0克     37%\n碳水化合物  66.0克     22%\n钠          420毫克    21%',
  );
  expect(item).toMatchObject({
    confidence: 0.95,
    per100g: { fatG: 22, carbsG: 66, proteinG: 6.5, sodiumMg: 420 },
  });
});

test('ingredients and slogans are no table', () => {
  expect(
    read('Ingredients: milk protein 3%, sugar, vegetable fat, salt.\n20g protein in every bar\nNet wt 60 g'),
  ).toBeUndefined();
});

test('any jumble of label words and numbers gives a valid item or none', async () => {
  const word = fc.oneof(
    fc.constantFrom(
      'Fat',
      'Protein',
      'Carbs',
      'Energy',
      'Calories',
      'Serving size',
      '100 g',
      'kJ',
      'g',
      'oz',
      '<',
      '%',
      'Salt',
      'Fibre',
    ),
    fc.nat(99999).map(String),
    fc.nat(999).map((n) => `${n / 10} g`),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const line = fc
    .array(fc.tuple(word, fc.constantFrom('', ' ', '   ')), { maxLength: 7 })
    .map((parts) => parts.flat().join(''));
  await fc.assert(
    fc.property(fc.array(line, { minLength: 4, maxLength: 14 }), (lines) => {
      const item = read(lines.join('\n'));
      if (!item) return;
      expect(recognizedItemSchema.safeParse(item).error).toBeUndefined();
      if (item.doubtful.length > 0) expect(item.confidence).toBeLessThan(HIGH);
    }),
    { seed: 9, numRuns: 10 * RUNS },
  );
});
