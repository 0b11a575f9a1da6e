import { log } from '../log.ts';
import type { ModelFile } from './download.ts';

const megabytes = (bytes: number) => Math.round(bytes / 1e6);

/** One line that rewrites itself on a terminal; a line every tenth in a log. */
export function reportProgress(): (file: ModelFile, receivedBytes: number) => void {
  const { isTTY } = process.stderr;
  const lastStep = new Map<ModelFile, number>();

  return (file, receivedBytes) => {
    const percent = Math.floor((100 * receivedBytes) / file.bytes);
    const step = isTTY ? percent : Math.floor(percent / 10);
    if (lastStep.get(file) === step) return;
    lastStep.set(file, step);

    const line = `Downloading ${file.saveAs}: ${percent}% of ${megabytes(file.bytes) || 'under 1'} MB`;
    if (isTTY) process.stderr.write(`\r\x1b[K${line}${percent === 100 ? '\n' : ''}`);
    else log(line);
  };
}
