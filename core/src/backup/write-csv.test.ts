import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { writeCsv } from './write-csv.ts';

const meal = (items, fields = {}) => ({
  eatenAt: '2026-03-10T12:30:00+08:00',
  localDate: '2026-03-10',
  mealType: 'lunch',
  name: 'Lunch',
  status: 'confirmed',
  items,
  ...fields,
});
const milk = { name: 'Milk', grams: 206, gramsPerMl: 1.03, per100g: { kcal: 61, fatG: 3.3 } };
const csv = (logs, mark = '.') => [...writeCsv({ water: [], ...logs }, mark)].join('');

test('writes a row per item and drink in order, leaves unknowns empty, and skips drafts', () => {
  const meals = [meal([milk, { name: 'Snack', totals: { kcal: 90 } }]), meal([milk], { status: 'draft' })];
  const water = [{ drankAt: '2026-03-10T08:00:00+08:00', localDate: '2026-03-10', volumeMl: 250 }];
  expect(csv({ meals, water }).split('\r\n')).toEqual([
    '\uFEFFdate,time,mealType,meal,item,grams,kcal,proteinG,fatG,carbsG,fiberG,sugarG,sodiumMg,saturatedFatG,fluidMl',
    '2026-03-10,08:00,water,,,,,,,,,,,,250',
    '2026-03-10,12:30,lunch,Lunch,Milk,206,125.66,,6.8,,,,,,200',
    '2026-03-10,12:30,lunch,Lunch,Snack,,90,,,,,,,,',
    '',
  ]);
});

test('with a decimal comma, cells are parted by semicolons', () => {
  expect(csv({ meals: [meal([milk])] }, ',')).toContain('Milk;206;125,66;;6,8;');
});

test.each(['=HYPERLINK("x")', '+1', '-1\n+2', '@SUM(A1)', '\t=1'])(
  'the name %j stays text in a spreadsheet',
  (name) => {
    const [row] = Papa.parse(csv({ meals: [meal([{ ...milk, name }], { name })] }), { header: true }).data;
    expect(row).toMatchObject({ meal: `'${name}`, item: `'${name}`, grams: '206' });
  },
);
