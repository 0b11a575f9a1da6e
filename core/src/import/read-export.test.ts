import { randomBytes } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mealSchema } from '../meals/meal.ts';
import { waterEntrySchema } from '../water/water-entry.ts';
import { mealOf } from './imported-meals.ts';
import { MAX_FILE_BYTES } from './open-file.ts';
import { planImport, waterEntryOf } from './plan-import.ts';
import { ImportError } from './problems.ts';
import { summarize } from './summary.ts';
import { read } from './testing/read.ts';
import * as samples from './testing/samples.ts';

const { workbookOf, zipOf } = samples;
const csv = (...rows) => ['Date,Meal,Calories,Note', ...rows, ''].join('\n');
const problemOf = (content) => read(content).catch((error) => error.problem);

describe('files as people save them', () => {
  const clean = csv('2024-03-15,Lunch,1234.5,"a, b"', '2024-03-04,Dinner,600,');

  it.each(
    Object.entries({
      'semicolons and decimal commas':
        'Date;Meal;Calories;Note\n15.03.2024;Lunch;1.234,5;a, b\n04.03.2024;Dinner;600;',
      'tabs and old Mac line ends':
        'Date\tMeal\tCalories\r2024/03/15\tLunch\t1,234.5\r2024/03/04\tDinner\t600\r',
      'a title, and rows of nothing': `sep=,\nExport date,2024-04-01\n\n${clean}\n,,,\n  \n`,
      'other letter case and spaces':
        'CALORIES , date , meal \n1234.5, 15 Mar 2024, "LUNCH"\n600 kcal, "March 4, 2024", Dinner.',
      'serial dates and exponents': csv('45366,Lunch,1.2345E+03,', '45355,Dinner,６００,'),
      'two-digit years': csv('3/15/24,Lunch,1234.5,', '3/4/24,Dinner,600,'),
    }),
  )('reads %s like the clean file', async (_, content) => {
    const essence = ({ foods, skipped, questions }) => [
      foods.map(({ key, totals }) => [key, totals]),
      skipped,
      questions,
    ];
    expect(essence(await read(content))).toEqual(essence(await read(clean)));
  });

  it('names each row that it cannot read, and keeps the others', async () => {
    const rows = [
      '2024-02-30,Lunch,1,',
      '2024-03-04,Lunch,#DIV/0!,',
      '2024-03-04,Lunch,1,2,3',
      '2024-03-04,Lunch,500,',
    ];
    const { foods, skipped } = await read(csv(...rows, '2024-03-05,Lunch,5').trim());
    expect(foods).toHaveLength(1);
    expect(skipped).toMatchObject([
      { row: 2, reason: 'date', value: '2024-02-30' },
      { row: 3, reason: 'number', value: '#DIV/0!' },
      { row: 4, reason: 'columns' },
      { row: 6, reason: 'columns' },
    ]);
  });
});

describe('what a file leaves open', () => {
  it('asks for the order of day and month only when no date settles it', async () => {
    const either = csv('03/04/2024,Lunch,500,');
    expect((await read(either)).questions).toEqual([{ topic: 'dateOrder', example: '03/04/2024' }]);
    expect((await read(either, { dateOrder: 'day-first' })).foods[0].date).toBe('2024-04-03');

    const settled = await read(csv('03/04/2024,Lunch,500,', '25/04/2024,Lunch,500,'));
    expect([settled.questions, settled.foods[0].date]).toEqual([[], '2024-04-03']);
  });

  it('asks whether 1.050 is one or a thousand when no other number tells', async () => {
    const either = 'Date;Meal;Calories\n2024-03-04;Lunch;1.050\n';
    expect((await read(either)).questions).toEqual([{ topic: 'decimalMark', example: '1.050' }]);
    expect(summarize(await read(either, { decimalMark: 'comma' })).kcal).toBe(1050);
  });

  it('reads 1,050 kcal among decimal commas as the macros of its row say', async () => {
    const rows = ['Date;Meal;Calories;Fat (g)', '2024-03-04;Lunch;1,050;40,5', '2024-03-04;Snacks;1,050;0,1'];
    expect((await read(rows.join('\n'))).foods.map(({ totals }) => totals.kcal)).toEqual([1050, 1.05]);
  });
});

describe('refusals', () => {
  const zip = zipOf({ 'a.csv': samples.cronometer });

  it.each([
    ['empty', ' \n'],
    ['noRows', csv()],
    ['unknownFormat', 'Date,Payee,Amount\n2024-03-04,Baker,4.20\n'],
    ['unknownFormat', { meals: [] }],
    ['notUtf8', Uint8Array.of(0xff, 0xfe, 0x44, 0)],
    ['damagedJson', JSON.stringify(samples.waistline).slice(0, -20)],
    ['damagedZip', zip.slice(0, -30)],
    ['openQuote', csv('2024-03-04,Lunch,500,"cut off')],
    ['mixedDates', csv('25/04/2024,Lunch,500,', '04/25/2024,Lunch,500,')],
    ['noReadableRows', csv('yesterday,Lunch,500,')],
    ['tooManyRows', csv() + '\n'.repeat(500_000)],
    ['farCell', workbookOf(samples.macroFactorSheets, 900_000_000)],
    ['tooManyFiles', zipOf(Object.fromEntries(Array.from({ length: 20_001 }, (_, at) => [at, ''])))],
  ])('%s', async (problem, content) => {
    expect(await problemOf(content)).toBe(problem);
  });

  it('refuses an oversized file, and a small zip that would unpack into one', async () => {
    expect(await problemOf(new Uint8Array(MAX_FILE_BYTES + 1))).toBe('tooLarge');
    const bomb = zipOf({ 'a.csv': randomBytes(250_000) });
    const directory = Buffer.from(bomb).lastIndexOf('PK\x01\x02');
    new DataView(bomb.buffer).setUint32(directory + 24, MAX_FILE_BYTES + 1, true);
    expect(await problemOf(bomb)).toBe('tooLarge');
  });
});

describe('damaged files', () => {
  const texts = [
    ...[
      samples.myFitnessPal,
      samples.cronometer,
      samples.cronometerBiometrics,
      samples.loseIt,
      samples.macroFactor,
    ],
    ...[samples.waistlineDays, samples.openNutriTrackerCsv],
    ...[samples.waistline, samples.openNutriTracker].map((json) => JSON.stringify(json)),
  ];
  const scraps = fc.oneof(
    fc.constantFrom(
      '',
      ',',
      ';',
      '"',
      '\n',
      '-',
      '0',
      '9999',
      'e308',
      'null',
      '1e999',
      '.',
      '[]',
      '\0',
      'é'.repeat(300),
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const editsOf = (scrap) =>
    fc.array(fc.tuple(fc.nat(), fc.nat(6), scrap), { minLength: 1, maxLength: 4, size: 'max' });
  const edited = (whole, edits) =>
    edits.reduce((result, [seed, length, scrap]) => {
      const at = seed % (result.length + 1);
      return result.slice(0, at).concat(scrap, result.slice(at + length));
    }, whole);

  async function expectValidOrRefused(content) {
    const found = await read(content).catch((error) => void expect(error).toBeInstanceOf(ImportError));
    if (!found) return;
    const plan = planImport(found, { meals: [], water: [], weights: [] });
    const stamp = { now: new Date(2026, 0, 1), newId: () => 'id' };
    for (const sitting of plan.meals)
      mealSchema.parse(mealOf(sitting, { dayTotal: 'Day', food: 'Food' }, stamp));
    for (const drink of plan.water) waterEntrySchema.parse(waterEntryOf(drink, stamp.now));
    expect(Number.isFinite(summarize(found).kcal)).toBe(true);
  }

  it('gives records that the diary accepts, or a named refusal, for any edit of a text', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(...texts), editsOf(scraps), (text, edits) =>
        expectValidOrRefused(edited(text, edits)),
      ),
      { seed: 8, numRuns: Number(process.env.FUZZ_RUNS ?? 1000) },
    ));

  it('does the same for any edit of a zip or workbook', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(zipOf(samples.loseItFiles), workbookOf(samples.macroFactorSheets)),
        fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 }),
        (bytes, flips) =>
          expectValidOrRefused(
            flips.reduce((result, [at, byte]) => result.with(at % bytes.length, byte), bytes),
          ),
      ),
      { seed: 8, numRuns: Number(process.env.FUZZ_RUNS ?? 1000) / 5 },
    ));
});
