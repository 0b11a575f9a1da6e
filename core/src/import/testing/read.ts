import { openFile } from '../open-file.ts';
import { readExport } from '../read-export.ts';
import { bytesOf } from './samples.ts';

/** The file's name never reveals its format. */
export const read = async (content, answers = {}) =>
  readExport(await openFile({ name: 'export', bytes: bytesOf(content) }), answers);
