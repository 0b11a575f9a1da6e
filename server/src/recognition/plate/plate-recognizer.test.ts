import { readFileSync } from 'node:fs';
import { catalogueFood } from '@tracker/core/foods/catalogue';
import { likeness } from '@tracker/core/learning/fingerprint';
import { recognizedItemSchema } from '@tracker/core/recognition/contract';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { decodePhoto } from '../../decode/decode-photo.ts';
import { DEFAULT_MODEL_FOLDER, ensureModelFiles } from '../../models/download.ts';
import { SIGLIP_FILES } from '../../models/siglip/files.ts';
import { createPlateRecognizer } from './plate-recognizer.ts';
import { emptyPlate, plateOfOranges, plateOfPeas } from './testing/drawn-plates.ts';

const bytesOf = (name) => readFileSync(new URL(`../../../../e2e/photos/${name}.jpg`, import.meta.url));
const familiesOf = ({ items }) => items.map(({ foodRef }) => catalogueFood(foodRef).family);
const gramsOf = ({ items }) => items.reduce((total, { grams }) => total + grams, 0);

let plate, croissant, coffee, cat;
const look = async (bytes) => plate.look(await decodePhoto(bytes));
const recognize = async (photo) => plate.recognize(await plate.look(await photo));

beforeAll(async () => {
  await ensureModelFiles(SIGLIP_FILES, { folder: DEFAULT_MODEL_FOLDER });
  plate = await createPlateRecognizer({ modelFolder: DEFAULT_MODEL_FOLDER, threads: 2 });
  croissant = await look(bytesOf('croissant'));
  coffee = await look(bytesOf('coffee'));
  cat = await look(bytesOf('cat'));
});

describe('naming', () => {
  test('a croissant is named, weighed and offered with other guesses', async () => {
    const result = await plate.recognize(croissant);
    const [item] = result.items.map((each) => recognizedItemSchema.parse(each));
    expect(result.name).toMatch(/^Croissant/);
    expect(item.confidence).toBeGreaterThan(0.5);
    expect(item.grams).toBeGreaterThan(30);
    expect(new Set([item, ...item.alternatives].map(({ foodRef }) => foodRef)).size).toBe(6);
  });

  test('a drink carries a volume', async () => {
    const result = await plate.recognize(coffee);
    expect(familiesOf(result)).toEqual(['coffee']);
    expect(result.items[0].volumeMl).toBeGreaterThanOrEqual(25);
  });

  test('two foods side by side are two items, each listed once', async () => {
    const peas = await plateOfPeas();
    const input = await sharp(bytesOf('croissant')).resize(peas.width, peas.height).toBuffer();
    const both = sharp(peas.pixels, { raw: { ...peas, channels: 3 } })
      .extend({ right: peas.width })
      .composite([{ input, gravity: 'east' }]);
    const families = familiesOf(await plate.recognize(await look(await both.png().toBuffer())));
    expect(families).toEqual(expect.arrayContaining(['croissant', 'peas']));
    expect(new Set(families).size).toBe(families.length);
  });

  test('a cat, an empty plate and a one-pixel image hold no food', async () => {
    const pixel = { pixels: Uint8Array.of(0, 0, 0), width: 1, height: 1 };
    for (const result of [await plate.recognize(cat), await recognize(emptyPlate()), await recognize(pixel)])
      expect(result).toMatchObject({ kind: 'no-food', name: '', items: [] });
  });
});

describe('portions', () => {
  test('half a plate weighs about half', async () => {
    const ratio = gramsOf(await recognize(plateOfPeas(0.5))) / gramsOf(await recognize(plateOfPeas()));
    expect(ratio).toBeGreaterThan(0.35);
    expect(ratio).toBeLessThan(0.65);
  });

  test('three oranges weigh about three times one', async () => {
    const ratio = gramsOf(await recognize(plateOfOranges(3))) / gramsOf(await recognize(plateOfOranges(1)));
    expect(ratio).toBeGreaterThan(2.3);
    expect(ratio).toBeLessThan(3.7);
  });
});

describe('hints', () => {
  const withHint = (sight, hint, locale = 'en') => plate.recognize(sight, { hint, locale });

  test('a named food replaces the guess, which stays one tap away', async () => {
    const [guess] = (await plate.recognize(coffee)).items;
    const { name, items } = await withHint(coffee, 'hot chocolate');
    expect(name).toBe('Hot chocolate');
    expect(items).toHaveLength(1);
    expect(items[0].alternatives[0].foodRef).toBe(guess.foodRef);
  });

  test('a stated amount wins over the photo', async () => {
    const { items } = await withHint(croissant, '150 g croissant');
    expect(items[0]).toMatchObject({ foodRef: 'croissant', grams: 150 });
  });

  test('"with" adds what the photo cannot show', async () => {
    expect(familiesOf(await withHint(coffee, 'with 2 tsp sugar'))).toEqual(['coffee', 'sugar']);
    expect(familiesOf(await withHint(coffee, 'mit Milch', 'de-DE'))).toEqual(['coffee', 'milk']);
  });

  test('a denied food is neither listed nor offered', async () => {
    const { items } = await withHint(coffee, 'not coffee');
    expect(items).toHaveLength(1);
    expect(familiesOf({ items: [items[0], ...items[0].alternatives] })).not.toContain('coffee');
  });

  test('"half a portion" halves the grams', async () => {
    const half = gramsOf(await withHint(croissant, 'half a portion'));
    expect(half / gramsOf(await plate.recognize(croissant))).toBeCloseTo(0.5, 1);
  });

  test('a named food is logged even where the photo shows none', async () => {
    expect(await withHint(cat, '2 eggs')).toMatchObject({
      kind: 'food',
      items: [{ foodRef: 'egg', grams: 100 }],
    });
  });

  test.each(['   ', 'lunch at work', '<script>(*', '🙂'])('%j changes no item', async (hint) => {
    expect((await withHint(croissant, hint)).items).toEqual((await plate.recognize(croissant)).items);
  });
});

describe('fingerprints', () => {
  const fingerprintOf = async (sight) => (await plate.recognize(sight)).fingerprint;

  test('a mirrored, darker photo is closer than another food', async () => {
    const again = await look(
      await sharp(bytesOf('croissant')).flop().modulate({ brightness: 0.8 }).toBuffer(),
    );
    const first = await fingerprintOf(croissant);
    expect(likeness(first, await fingerprintOf(again))).toBeGreaterThan(0.85);
    expect(likeness(first, await fingerprintOf(coffee))).toBeLessThan(0.7);
  });

  test('the id is the one that saved dishes carry', async () => {
    expect((await fingerprintOf(cat)).model).toBe('siglip2-base-224/05c6a032');
  });
});
