// Invented diaries in the layout of each app's export.
import { strToU8, zipSync } from 'fflate';

const lines = (...rows) => rows.join('\n') + '\n';

export const myFitnessPal = lines(
  'Date,Meal,Calories,Fat (g),Saturated Fat,Polyunsaturated Fat,Monounsaturated Fat,Trans Fat,Cholesterol,Sodium (mg),Potassium,Carbohydrates (g),Fiber,Sugar,Protein (g),Vitamin A,Vitamin C,Calcium,Iron,Note',
  '2024-03-04,Breakfast,412.5,12.0,3.1,1.0,2.0,0.0,10.0,310.0,420.0,58.0,7.0,14.0,18.0,4.0,10.0,25.0,15.0,',
  '2024-03-04,PreWorkout,180.0,2.0,0.5,0.0,0.0,0.0,0.0,90.0,300.0,35.0,3.0,20.0,5.0,0.0,15.0,0.0,2.0,"Early, before the café"',
  '2024-03-04,Evening,4550.0,210.0,80.0,20.0,60.0,1.0,400.0,6200.0,2100.0,480.0,22.0,150.0,170.0,60.0,40.0,110.0,90.0,Wedding',
  '2024-03-15,Breakfast,640.5,21.5,6.0,3.0,8.0,0.0,70.0,880.0,700.0,72.0,9.0,8.0,38.0,20.0,30.0,12.0,22.0,',
).replaceAll('\n', '\r\n');

export const myFitnessPalWeights = lines('Date,Weight', '2024-03-04,180.4', '2024-03-15,179');
export const myFitnessPalExercise = lines(
  'Date,Exercise,Type,Exercise Calories,Exercise Minutes,Sets,Reps Per Set,Pounds,Steps,Note',
  '2024-03-04,Running,Cardio,320,30,,,,,',
);

export const cronometer = lines(
  'Day,Time,Group,Food Name,Amount,Energy (kcal),Water (g),B12 (Cobalamin) (µg),Sodium (mg),Carbs (g),Fiber (g),Sugars (g),Net Carbs (g),Fat (g),Saturated (g),Protein (g),Category',
  '2024-03-04,07:45,Breakfast,"Oats, Rolled, Dry",50.00 g,189.50,5.42,0.00,3.00,33.85,5.05,0.50,28.80,3.26,0.56,6.58,Grains',
  '2024-03-04,07:50,Breakfast,Banana,"1.00 medium - 7"" to 7 7/8"" long",105.02,88.39,0.00,1.18,26.95,3.07,14.43,23.88,0.39,0.13,1.29,Fruits',
  '2024-03-04,07:50,Breakfast,Banana,"1.00 medium - 7"" to 7 7/8"" long",105.02,88.39,0.00,1.18,26.95,3.07,14.43,23.88,0.39,0.13,1.29,Fruits',
  '2024-03-04,,Drinks,Tap Water,2.00 cup,0.00,473.50,0.00,19.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,Beverages',
  '2024-03-04,3:10 PM,Snacks,"Watermelon, Raw",200.00 g,60.00,182.90,0.00,2.00,15.10,0.80,12.40,14.30,0.30,0.03,1.22,Fruits',
  '2024-03-15,,Uncategorized,Vitamin D3,1.00 x 2 capsule,,,,,,,,,,,,Supplements',
  '2024-03-15,19:30,Dinner,Lentil stew,1.00 full recipe,1240.46,900.00,0.00,1800.00,170.00,45.00,20.00,125.00,30.00,4.00,72.00,',
);

export const cronometerDays = lines(
  'Date,Energy (kcal),Water (g),Carbs (g),Net Carbs (g),Fat (g),Protein (g),Completed',
  '2024-03-04,459.54,838.60,102.85,90.86,4.34,10.38,true',
  '2024-03-20,2100.00,1500.00,250.00,220.00,70.00,110.00,false',
);

export const cronometerBiometrics = lines(
  'Day,Group,Metric,Unit,Amount',
  '2024-03-04,Uncategorized,Weight,lbs,176.4',
  '2024-03-04,Uncategorized,Heart Rate,bpm,61',
  '2024-03-05,Uncategorized,Weight (Withings),kg,79.6',
);

export const loseIt = lines(
  'Date,Name,Icon,Meal,Quantity,Units,Calories,Deleted,Fat (g),Protein (g),Carbohydrates (g),Saturated Fat (g),Sugars (g),Fiber (g),Cholesterol (mg),Sodium (mg)',
  '03/04/2024,"Yogurt, Greek",Yogurt,Breakfast,170,Grams,100,0,0.7,17.3,6.1,0.2,5.5,0,9,61',
  '03/04/2024,Almonds,Nuts,Morning Snacks,1,Servings,164,0,14.2,6,6.1,1.1,1.2,3.5,0,n/a',
  '03/04/2024,Doughnut,Donut,Afternoon Snacks,1,Each,260,1,14,3,31,6,14,1,0,330',
  '03/15/2024,Pizza,Pizza,Dinner,3,Slices,"1,050",0,n/a,n/a,n/a,n/a,n/a,n/a,n/a,n/a',
);

export const loseItWeekly = lines(
  'Date,Name,Icon,Type,Quantity,Units,Calories,Deleted,Fat (g),Protein (g),Carbohydrates (g)',
  '03/15/2024,Apple,Apple,Snacks,1,Each,95,false,0.3,0.5,25',
  '03/15/2024,Walking,Walking,Exercise,30,Minutes,-120,false,n/a,n/a,n/a',
);

const goalValues = (...rows) => lines('Date,Value,Secondary Value,Last Updated', ...rows);
export const loseItFiles = {
  'food-logs.csv': loseIt,
  'exercise-logs.csv': lines(
    'Date,Name,Icon,Type,Quantity,Units,Calories,Deleted',
    '03/04/2024,Cycling,Bike,Exercise,40,Minutes,310,0',
  ),
  'steps.csv': goalValues('03/04/2024,8200,0,2024-03-04T21:00:00+0000'),
  'water-intake.csv': goalValues('03/04/2024,3500,0,2024-03-04T21:00:00+0000', '03/15/2024,250,0,'),
  'weights.csv': lines(
    'Date,Weight,Last Updated,Deleted',
    '03/04/2024,82.5,2024-03-04T07:00:00+0000,false',
    '03/05/2024,28.5,2024-03-05T07:00:00+0000,true',
  ),
  'daily-calorie-summary.csv': lines(
    'Date,Food cals,Exercise cals,Budget cals,EER',
    '03/04/2024,264,310,1900,2400',
    '03/05/2024,0,0,1900,2400',
  ),
  'custom-foods.csv': lines('Name,UniqueId,Brand,Quantity,Measure,Calories', 'Granola,1,,1,Serving,210'),
  'notes.csv': '',
};

const macroFactorRows = [
  [
    'Date',
    'Time',
    'Food Name',
    'Serving Size',
    'Serving Qty',
    'Serving Weight (g)',
    'Calories (kcal)',
    'Fat (g)',
    'Carbs (g)',
    'Protein (g)',
    'Alcohol (g)',
    'B12, Cobalamin (mcg)',
    'Water (g)',
  ],
  ['2024-03-04', '07:45', 'Egg', 'large', 2, 50, 143, 9.5, 0.7, 12.6, '', 0.9, ''],
  ['2024-03-04', '08:00', 'Rye bread', 'slice', 1, 32, 83, 1.1, 15.5, 2.7, '', '', ''],
  ['2024-03-04', '13:00', 'Rice', 'g', 180, 1, 234, 0.5, 50.8, 4.8, '', '', 123],
  ['2024-03-15', '20:15', 'Burger & fries', 'meal', 1, '', 1180, 58, 120, 44, '', '', ''],
];
export const macroFactor =
  '\uFEFF' +
  lines(...macroFactorRows.map((row) => row.map((cell) => (/,/.test(cell) ? `"${cell}"` : cell)).join()));

export const waistline = {
  version: 34,
  settings: {
    diary: { 'meal-names': ['Breakfast', 'Lunch', 'Dinner', 'Snacks', 'Second supper', 'Gym', ''] },
  },
  foodList: [
    {
      id: 1,
      name: 'Müsli',
      portion: '100',
      unit: 'g',
      archived: true,
      nutrition: { calories: '360', proteins: 10, fat: 6, carbohydrates: 62, salt: 0.5 },
    },
    { id: 2, name: 'Quick Add', barcode: 'quick-add', portion: 1, nutrition: { calories: 1 } },
    { id: 3, name: 'Juice', portion: 1, unit: 'glass', nutrition: { kilojoules: 418.4 } },
  ],
  recipes: [
    { id: 1, name: 'Chili', portion: 4, unit: 'bowls', nutrition: { calories: 2000, proteins: 120 } },
  ],
  meals: [],
  diary: [
    {
      dateTime: '2024-03-04T00:00:00.000Z',
      stats: { weight: 71.2 },
      items: [
        {
          id: 1,
          type: 'food',
          portion: '50',
          quantity: '2',
          category: 0,
          dateTime: '2024-03-05T03:00:00.000Z',
        },
        { id: 1, type: 'recipe', portion: 1, quantity: 1, category: 2 },
        { id: 3, portion: 1, category: '5' },
      ],
    },
    {
      dateTime: '2024-03-15T00:00:00.000Z',
      stats: {},
      items: [
        { id: 2, type: 'food', portion: 1, quantity: 250, category: 3, description: 'Cake at work' },
        { id: 2, type: 'food', portion: 1, quantity: -300, category: 3 },
        { id: 99, type: 'food', portion: 1, quantity: 1, category: 3 },
      ],
    },
  ],
};

export const waistlineDays = lines(
  'Datum;Kalorien (kcal);Fett (g);Eiweiß (g);Gewicht (kg)',
  '4.3.2024;1.960;70,5;95;71,2',
  '15.3.2024;2250;81;102,5;',
);

const intake = (dateTime, type, amount, unit, name, energyKcal100) => ({
  id: `${dateTime}${name}`,
  unit,
  amount,
  type,
  dateTime,
  meal: {
    name,
    brands: null,
    code: null,
    source: 'off',
    nutriments: { energyKcal100, proteins100: 8, fat100: null, carbohydrates100: 20 },
  },
});
export const openNutriTracker = [
  intake('2024-03-04T08:15:00.000', 'breakfast', 60, 'serving', 'Granola', 450),
  intake('2024-03-04T23:40:00.000Z', 'snack', 28.5, 'oz', 'Crisps', 400),
  intake('2024-03-15T00:00:00.000Z', 'dinner', 300, 'g', null, null),
];

export const openNutriTrackerCsv = lines(
  'id,date_time,type,amount,unit,meal_code,meal_name,meal_brands,meal_source,kcal_per_100g,carbs_per_100g,fat_per_100g,protein_per_100g',
  'a,2024-03-04T08:15:00.000,breakfast,60,serving,,Granola,,off,450,20,,8',
  'b,2024-03-04T23:40:00.000Z,snack,28.5,oz,,Crisps,,off,400,20,,8',
  'c,2024-03-15T00:00:00.000Z,dinner,300,g,,,,off,,20,,8',
);

export const bytesOf = (content) =>
  content instanceof Uint8Array
    ? content
    : strToU8(typeof content === 'string' ? content : JSON.stringify(content));

export const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, content]) => [name, bytesOf(content)])));

const XML = 'http://schemas.openxmlformats.org';
const columnOf = (at) =>
  (at < 26 ? '' : columnOf(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));

/** Dates and times become styled serial numbers, as a spreadsheet stores them. */
function cellXml(value, address) {
  const styled = (style, serial) => `<c r="${address}" s="${style}"><v>${serial}</v></c>`;
  if (value === '') return '';
  if (typeof value === 'number') return styled(0, value);
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return styled(1, Date.parse(value) / 86_400_000 + 25_569);
  if (/^\d\d:\d\d$/.test(value)) return styled(2, Date.parse(`1970-01-01T${value}Z`) / 86_400_000);
  return `<c r="${address}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;
}

export function workbookOf(sheets, firstRow = 1) {
  const names = Object.keys(sheets);
  const each = (write) => names.map((name, at) => write(at + 1, name.replaceAll('&', '&amp;'))).join('');
  const rowXml = (cells, at) =>
    `<row r="${at + firstRow}">${cells.map((cell, column) => cellXml(cell, columnOf(column) + (at + firstRow))).join('')}</row>`;
  const related = (id, type, target) =>
    `<Relationship Id="r${id}" Type="${XML}/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
  return zipOf({
    'xl/workbook.xml': `<workbook xmlns:r="${XML}/officeDocument/2006/relationships"><sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${related(0, 'styles', 'styles.xml')}${each((id) => related(id, 'worksheet', `worksheets/sheet${id}.xml`))}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/worksheets/sheet${at + 1}.xml`,
        `<worksheet><sheetData>${sheets[name].map(rowXml).join('')}</sheetData></worksheet>`,
      ]),
    ),
  });
}

export const macroFactorSheets = {
  'Quick Export': [
    [
      'Date',
      'Expenditure',
      'Trend Weight (lbs)',
      'Weight (lbs)',
      'Calories (kcal)',
      'Protein (g)',
      'Fat (g)',
      'Carbs (g)',
      'Target Calories (kcal)',
    ],
    ['2024-03-04', 2400, 170.9, 171.5, 460, 20, 11, 67, 2000],
    ['2024-03-05', 2400, 170.8, '', 1900, 120, 60, 210, 2000],
  ],
  'Calories & Macros': [
    ['Date', 'Calories (kcal)', 'Fat (g)', 'Carbs (g)', 'Protein (g)'],
    ['2024-03-05', 1900, 60, 210, 120],
  ],
  'Food Log': macroFactorRows,
  'Scale Weight': [
    ['Date', 'Weight (kg)', 'Fat Percent'],
    ['2024-03-15', 77.1, ''],
  ],
  'Weight Trend': [
    ['Date', 'Trend Weight (kg)'],
    ['2024-03-16', 77.4],
  ],
  Expenditure: [
    ['Date', 'Expenditure (kcal)'],
    ['2024-03-16', 2400],
  ],
  'Custom Foods': [
    ['Food Name', 'Serving Size', 'Calories (kcal)'],
    ['Shake', 'scoop', 120],
  ],
};
