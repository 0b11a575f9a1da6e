/** Why a whole file is refused. The app translates these; the command line prints them as they are. */
export const PROBLEMS = {
  empty: () => 'The file is empty. Export it again.',
  tooLarge: (megabytes: string) => `The file holds more than ${megabytes} MB. Export a shorter period.`,
  tooManyFiles: (count: string) => `The zip holds more than ${count} files. Pick the food log inside it.`,
  tooManyRows: (count: string) => `The file has more than ${count} rows. Export a shorter period.`,
  damagedZip: () => 'The zip or workbook is cut off, damaged or has a password. Download it again.',
  farCell: () => 'The workbook has cells past row 199,999 or column ZZ. Save the food log as CSV.',
  notUtf8: (file: string) => `${file} is not UTF-8 text. Use the original export, or save it as “CSV UTF-8”.`,
  damagedJson: (file: string) => `${file} is cut off or is not valid JSON. Export it again.`,
  openQuote: (row: string) => `A quote in row ${row} is never closed, so the file may be cut off.`,
  unknownFormat: () =>
    'The columns or fields match no export of MyFitnessPal, Cronometer, Lose It, MacroFactor, Waistline or OpenNutriTracker.',
  noNutrients: () => 'This export lists foods but has no energy column. Export it again with nutrients.',
  mixedDates: (dates: string) => `The dates ${dates} put day and month in different orders.`,
  noRows: () => 'The export holds no food, water or weight entries.',
  noReadableRows: (value: string) => `No row could be read. The first has “${value}” for a date or number.`,
};
export type Problem = keyof typeof PROBLEMS;

export class ImportError extends Error {
  readonly problem: Problem;
  readonly detail: string;

  constructor(problem: Problem, detail: string | number = '') {
    super(PROBLEMS[problem](String(detail)));
    this.problem = problem;
    this.detail = String(detail);
  }
}
