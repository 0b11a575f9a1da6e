import { log, messageOf } from '../log.ts';

/** A failure becomes its sentence and exit code 1, and downloads or workers still going end with it. */
export async function runCommand(command: () => Promise<void>) {
  try {
    await command();
  } catch (error) {
    log(messageOf(error));
    process.exit(1);
  }
}
