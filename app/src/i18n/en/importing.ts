import { PROBLEMS } from '@tracker/core/import/problems';
import { SKIP_REASONS } from '@tracker/core/import/summary';

const count = (n: number, one: string, many = `${one}s`) => `${n} ${n === 1 ? one : many}`;

export const importing = {
  title: 'Import',
  introTitle: 'Bring your diary along',
  intro:
    'Choose another app’s export. You see what it holds before anything is added, and it stays on this device.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  reading: 'Reading the file',
  sources: 'Files that work',
  files: {
    myfitnesspal: 'The zip from Reports › Export, or a CSV from it',
    cronometer: 'servings.csv, dailysummary.csv or biometrics.csv',
    loseit: 'The zip from loseit.com/export/data, or a CSV from it',
    macrofactor: 'A CSV or xlsx export',
    waistline: 'waistline_export.json or diary_export.csv',
    opennutritracker: 'opennutritracker-export.zip',
  },
  refused: 'This file cannot be imported',
  problems: PROBLEMS,
  days: (n: number) => count(n, 'day'),
  questions: {
    dateOrder: (example: string) => `Which day is ${example}?`,
    decimalMark: (example: string) => `Which number is ${example}?`,
    weightUnit: (example: string) => `The file gives a weight of ${example}. In which unit?`,
    waterUnit: (example: string) => `The file gives ${example} of water for a day. In which unit?`,
  },
  answerFirst: 'Answer above to import',
  willAdd: 'To be added',
  meals: 'Meals',
  water: 'Water entries',
  weights: 'Weights',
  duplicates: 'Already in your diary',
  perDay: (kcal: string) => `${kcal} a day`,
  withoutEnergy: (n: number) => `${count(n, 'food')} without calories`,
  sharedDays: (n: number) =>
    `You already have entries on ${n} of these days. They stay, and imported meals are added beside them.`,
  nothingNew: 'Everything in this file is already in your diary.',
  leftOut: (n: number) => `${count(n, 'row')} left out`,
  skipReasons: SKIP_REASONS,
  row: (row: number, file: string) => `Row ${row}, ${file}`,
  more: (n: number) => `${n} more could not be read`,
  import: 'Import',
  importing: 'Importing',
  undoing: 'Removing',
  stopped: 'The import stopped early',
  stoppedAdvice: (cause: string) => `Import again to add the rest; nothing is added twice. Cause: ${cause}`,
  done: 'Imported',
  added: ({ meals, water, weights }: { meals: number; water: number; weights: number }) =>
    [
      meals && count(meals, 'meal'),
      water && count(water, 'water entry', 'water entries'),
      weights && count(weights, 'weight'),
    ]
      .filter(Boolean)
      .join(', '),
  showHistory: 'Show History',
  earlier: 'Earlier imports',
  undoOf: (file: string) => `Undo the import of ${file}`,
  undoTitle: 'Undo this import?',
  undoMessage: (added: string) =>
    `This removes ${added}, along with any changes you made to them. What you logged here stays.`,
  undoConfirm: 'Undo import',
  undone: 'Import undone',
  names: { dayTotal: 'Day total', food: 'Food' },
};
