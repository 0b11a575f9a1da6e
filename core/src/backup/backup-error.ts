export type BackupProblem =
  | 'empty'
  | 'cut-off'
  | 'not-a-backup'
  | 'not-utf8'
  | 'too-large'
  | 'newer'
  | 'no-records'
  | 'invalid'
  | 'damaged-zip';

/** Why a file was refused. `place` points into it, as in `water[3].volumeMl`. */
export class BackupError extends Error {
  override name = 'BackupError';
  readonly problem: BackupProblem;
  readonly place: string;

  constructor(problem: BackupProblem, { place = '', cause }: { place?: string; cause?: unknown } = {}) {
    super(`The backup was refused: ${problem} ${place}`.trim(), { cause });
    this.problem = problem;
    this.place = place;
  }
}
