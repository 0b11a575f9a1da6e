// expo-sqlite passes SQLite's errors on as text only, on all three platforms.
const DAMAGE = /malformed|not a database|unsupported file format/i;
const FULL = /disk is full|no space left|ENOSPC|enough space|quota/i;

const describe = (error: unknown) => (error instanceof Error ? `${error.name} ${error.message}` : '');

export const isDamage = (error: unknown) => DAMAGE.test(describe(error));
export const isDiskFull = (error: unknown) => FULL.test(describe(error));

export const damageError = (detail: string, cause?: unknown) =>
  new Error(`The database is malformed: ${detail}`, { cause });

export type OpenProblem = 'damaged' | 'missing' | 'newer' | 'other-tab' | 'insecure-page';

/** The diary was not opened, for a reason that the user can act on. Nothing was changed. */
export class OpenError extends Error {
  override name = 'OpenError';
  readonly problem: OpenProblem;

  constructor(problem: OpenProblem, cause?: unknown) {
    super(`The diary cannot be opened: ${problem}`, { cause });
    this.problem = problem;
  }
}
