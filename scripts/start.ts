import { runCommand } from '../server/src/cli/run-command.ts';
import { serve } from '../server/src/cli/serve.ts';
import { USAGE } from '../server/src/cli/usage.ts';
import { ensureWebBundle } from './web-bundle.ts';

const args = process.argv.slice(2);
if (args.includes('--help')) console.log(USAGE);
else await runCommand(() => serve(args, ensureWebBundle));
