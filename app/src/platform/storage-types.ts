export type SqlValue = string | number | null;

export interface SqlDriver {
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  /** The bytes of the whole database file. */
  serialize(): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface Sqlite {
  open(name: string): Promise<SqlDriver>;
  /** A scratch database holding what `serialize` gave. */
  openCopy(bytes: Uint8Array): Promise<SqlDriver>;
  remove(name: string): Promise<void>;
}

/** A flat, private folder. A file appears whole or not at all. */
export interface Folder {
  list(): Promise<string[]>;
  read(name: string): Promise<Uint8Array | undefined>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
  uri(name: string): Promise<string | undefined>;
}

/** All that the diary needs of the machine it runs on. */
export interface Device {
  sqlite: Sqlite;
  folder(name: string): Folder;
  newId: () => string;
  now: () => Date;
}
