import { mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LABEL_HINT } from '@tracker/core/labels/label-hint';
import { LAYOUTS, saysTheSame } from '@tracker/core/labels/testing/sample-labels';
import { recognitionResultSchema } from '@tracker/core/recognition/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { decodePhoto } from '../decode/decode-photo.ts';
import { DEFAULT_MODEL_FOLDER, ensureModelFiles } from '../models/download.ts';
import { OCR_FILES } from '../models/ocr/files.ts';
import { testOcrFolder } from '../models/ocr/testing/test-models.ts';
import { SIGLIP_FILES } from '../models/siglip/files.ts';
import { drawBarcode, drawCarton, drawLabel } from './package/testing/draw-package.ts';
import { createRecognizer } from './recognizer.ts';

const MUESLI = { kcal: 389.5, fatG: 9.5, carbsG: 61.2, proteinG: 11.3, fiberG: 7, serving: 45 };
const ocrFolder = mkdtempSync(join(tmpdir(), 'ocr-'));
const realPhoto = (name) => readFileSync(join(import.meta.dirname, '../../../e2e/photos', name));
let recognizer;

async function recognize(jpeg, request) {
  const photo = await decodePhoto(await jpeg);
  return recognitionResultSchema.parse(
    await recognizer.recognize(photo, { eatenAt: '2027-03-01T08:00:00+09:00', locale: 'en-US', ...request }),
  );
}

beforeAll(async () => {
  await ensureModelFiles(SIGLIP_FILES, { folder: DEFAULT_MODEL_FOLDER });
  recognizer = await createRecognizer({ modelFolder: DEFAULT_MODEL_FOLDER, ocrFolder, threads: 2 });
});
afterAll(() => rmSync(ocrFolder, { recursive: true }));

describe('without OCR models', () => {
  test('a label is answered with no values and the reason', async () => {
    const reply = await recognize(drawLabel(LAYOUTS.American(MUESLI).text));
    expect(reply).toMatchObject({ kind: 'label', items: [], lacksOcr: true });
  });

  test.each([
    ['EAN13', '4006381333931', '4006381333931', 0],
    ['EAN13', '4006381333931', '4006381333931', 90],
    ['EAN13', '4006381333931', '4006381333931', 40],
    ['UPCA', '036000291452', '0036000291452', 180],
    ['UPCE', '04252614', '04252614', 0],
    ['EAN8', '96385074', '96385074', 0],
  ])('%s %s is read as %s when turned by %i°', async (format, digits, barcode, turn) => {
    expect(await recognize(drawBarcode(digits, { format, turn }))).toMatchObject({
      kind: 'barcode',
      barcode,
    });
  });

  test('bars too blurred to scan give no number', async () => {
    const reply = await recognize(drawBarcode('4006381333931', { blur: 3.6 }));
    expect([reply.kind, reply.barcode]).toEqual(['barcode', undefined]);
  });

  test('a carton is named from its look', async () => {
    const { kind, items } = await recognize(drawCarton('', 'Milk'));
    expect(kind).toBe('food');
    expect(items[0].name).toMatch(/milk/i);
  });

  test('a meal is no package, and is named in the language of the request', async () => {
    const reply = await recognize(realPhoto('coffee.jpg'), { locale: 'zh-CN' });
    expect(reply).toMatchObject({ kind: 'food', mealType: 'breakfast', timeOfDay: 'morning' });
    expect(reply.name).toMatch(/咖啡|卡布|拿铁|玛奇/);
    expect(reply.tags).toContain('drink');
  });
});

describe('once the OCR models have arrived', () => {
  beforeAll(async () => {
    const models = await testOcrFolder();
    for (const { saveAs } of OCR_FILES) symlinkSync(join(models, saveAs), join(ocrFolder, saveAs));
  });

  test.each([
    ['American', 'en', 0],
    ['Australian', 'en', 180],
    ['European, with a serving and percentages', 'de', 90],
    ['European, serving first', 'pl', -8],
    ['European, running text', 'fr', -90],
  ])('%s (%s) is read when turned by %i°', async (layout, language, turn) => {
    const label = LAYOUTS[layout](MUESLI, language);
    const { kind, items } = await recognize(drawLabel(label.text, { turn }));
    expect(kind).toBe('label');
    expect(saysTheSame(items[0], label), JSON.stringify(items)).toBe(true);
    expect(items[0].grams).toBe(label.serving ?? 100);
  });

  test('a label whose figures do not add up is flagged and not High', async () => {
    const { text } = LAYOUTS['European, one column']({ ...MUESLI, kcal: 250 }, 'en');
    const [item] = (await recognize(drawLabel(text))).items;
    expect(item.per100g.kcal).toBe(250);
    expect(item.doubtful).toContain('fatG');
    expect(item.confidence).toBeLessThan(0.8);
  });

  test('a photo sent as a label that shows none gets no values', async () => {
    const reply = await recognize(realPhoto('cat.jpg'), { hint: LABEL_HINT });
    expect(reply).toMatchObject({ kind: 'label', items: [] });
    expect(reply.lacksOcr).toBeUndefined();
  });

  test('bars too blurred to scan are read from their digits', async () => {
    expect(await recognize(drawBarcode('4006381333931', { blur: 3.6 }))).toMatchObject({
      barcode: '4006381333931',
    });
  });

  test('a brand on the front finds its product, with the plain food as an alternative', async () => {
    const [item] = (await recognize(drawCarton('Tropicana', 'Orange Juice'))).items;
    expect(item.name).toMatch(/^Tropicana.*Orange/);
    expect(item.per100g.kcal).toBeGreaterThan(40);
    expect(item.confidence).toBeLessThan(0.8);
    expect(item.alternatives.map(({ name }) => name)).toContain('Orange juice');
  });

  test('a front in another language is named from its words', async () => {
    const reply = await recognize(drawCarton('Hoeve', 'Karne melk'));
    expect(reply.name).toBe('Buttermilk');
  });
});
