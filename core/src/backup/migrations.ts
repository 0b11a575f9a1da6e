/** A diary as some version stored it, before today's schemas have checked it. */
export type RawContents = Record<string, unknown>;
export type Migration = (contents: RawContents) => RawContents;

/**
 * The step at index N turns version N + 1 into N + 2, for databases, snapshots and backups alike.
 * A new optional field needs none.
 */
export const MIGRATIONS: readonly Migration[] = [];

export const versionAfter = (migrations: readonly Migration[]) => migrations.length + 1;
export const FORMAT_VERSION = versionAfter(MIGRATIONS);

export const migrate = (contents: RawContents, fromVersion: number, migrations = MIGRATIONS) =>
  migrations.slice(fromVersion - 1).reduce((current, step) => step(current), contents);
