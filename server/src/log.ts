/** Everything the server says goes to stderr, which leaves stdout to a command's result. */
export const log = (line: string) => console.error(line);

/** Names the error and where it was thrown, but not its message, which could quote a label or a hint. */
export function logFailure(what: string, error: unknown) {
  if (!(error instanceof Error)) return log(`${what}.`);
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ +at .*$/gm) ?? [];
  log([`${what}: ${error.name}`, ...frames].join('\n'));
}

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));
