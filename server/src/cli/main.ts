import { fetchOptionalModels, fetchRequiredModels } from '../models/fetch-models.ts';
import { readSettings } from '../settings.ts';
import { runCommand } from './run-command.ts';
import { USAGE } from './usage.ts';

const [command, ...args] = process.argv.slice(2);

await runCommand(async () => {
  if ([command, ...args].some((word) => word === '--help' || word === '-h')) return console.log(USAGE);
  if (command === 'serve') return (await import('./serve.ts')).serve(args);
  if (command === 'recognize') return (await import('./recognize.ts')).recognize(args);
  if (command !== 'download') throw new Error(USAGE);

  const settings = readSettings(process.env);
  await Promise.all([fetchRequiredModels(settings), fetchOptionalModels(settings)]);
});
