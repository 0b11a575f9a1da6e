import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import { MAX_FILE_BYTES, MAX_FILE_MB, openFile } from '@tracker/core/import/open-file';
import { ImportError } from '@tracker/core/import/problems';
import { type Answers, CHOICES } from '@tracker/core/import/questions';
import { type DiaryExport, readExport } from '@tracker/core/import/read-export';
import { isUnreadable, SKIP_REASONS, summarize } from '@tracker/core/import/summary';
import { z } from 'zod';

const USAGE =
  'Usage: npm run -s preview-import -- FILE [--dates month-first|day-first] [--decimal point|comma]';
const ROWS_LISTED = 20;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    dates: z.enum(CHOICES.dateOrder).optional(),
    decimal: z.enum(CHOICES.decimalMark).optional(),
  }),
});

function readArguments(): { path: string; answers: Answers } {
  const options = { dates: { type: 'string' }, decimal: { type: 'string' } } as const;
  const { data } = argumentsSchema.safeParse(parseArgs({ options, allowPositionals: true }));
  if (!data) throw new Error(USAGE);
  return {
    path: data.positionals[0],
    answers: { dateOrder: data.values.dates, decimalMark: data.values.decimal },
  };
}

function reportUnreadable({ skipped }: DiaryExport) {
  const rows = skipped.filter(isUnreadable);
  for (const { file, row, reason, value = '' } of rows.slice(0, ROWS_LISTED))
    console.error(`Skipped row ${row} of ${file}: ${SKIP_REASONS[reason](value)}.`.replace(/\p{Cc}/gu, ' '));
  if (rows.length > ROWS_LISTED) console.error(`${rows.length - ROWS_LISTED} more rows could not be read.`);
}

async function preview() {
  const { path, answers } = readArguments();
  if ((await stat(path)).size > MAX_FILE_BYTES) throw new ImportError('tooLarge', MAX_FILE_MB);
  const sources = await openFile({ name: basename(path), bytes: await readFile(path) });
  const read = readExport(sources, answers);

  for (const { topic, example } of read.questions.filter(({ topic }) => !answers[topic])) {
    if (topic === 'decimalMark')
      throw new Error(`The number ${example} is ambiguous. Add --decimal point or --decimal comma.`);
    if (topic !== 'dateOrder') continue;
    if (
      !isDeepStrictEqual(
        summarize(read),
        summarize(readExport(sources, { ...answers, dateOrder: 'day-first' })),
      )
    )
      throw new Error(`The date ${example} is ambiguous. Add --dates month-first or --dates day-first.`);
    console.error(
      `${example} could be day or month first. The counts are the same either way; the app will ask.`,
    );
  }
  reportUnreadable(read);
  console.log(JSON.stringify(summarize(read)));
}

await preview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
