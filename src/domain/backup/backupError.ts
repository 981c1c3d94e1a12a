export type BackupProblem =
  'notBackup' | 'damaged' | 'newerVersion' | 'unsafePath' | 'tooLarge' | 'diskFull';

/** A refused backup or restore. `problem` selects the text that the user sees. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.problem = problem;
  }
}
