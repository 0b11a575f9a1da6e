import type { Device, Folder, SqlDriver, Sqlite, SqlValue } from '../../platform/storage-types';

// Fetched this way because Jest's phone presets resolve imports as Metro does.
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
const fs = process.getBuiltinModule('node:fs');
const { join } = process.getBuiltinModule('node:path');
const { randomUUID } = process.getBuiltinModule('node:crypto');
const { tmpdir } = process.getBuiltinModule('node:os');

const scratchFile = () => join(tmpdir(), `diary-${randomUUID()}.db`);

export function nodeDriver(path: string, afterClose = () => {}): SqlDriver {
  const database = new DatabaseSync(path);
  return {
    exec: async (sql) => database.exec(sql),
    run: async (sql, params) => void database.prepare(sql).run(...params),
    all: async <Row>(sql: string, params: SqlValue[]) => database.prepare(sql).all(...params) as Row[],
    async serialize() {
      if (path !== ':memory:') return new Uint8Array(fs.readFileSync(path));
      const copy = scratchFile();
      database.prepare('VACUUM INTO ?').run(copy);
      const bytes = new Uint8Array(fs.readFileSync(copy));
      fs.rmSync(copy);
      return bytes;
    },
    async close() {
      database.close();
      afterClose();
    },
  };
}

async function openCopy(bytes: Uint8Array) {
  const copy = scratchFile();
  fs.writeFileSync(copy, bytes);
  return nodeDriver(copy, () => fs.rmSync(copy));
}

function diskFolder(path: string): Folder {
  const exists = (name: string) => fs.existsSync(join(path, name));
  return {
    list: async () => (exists('') ? fs.readdirSync(path).filter((name) => !name.endsWith('.part')) : []),
    read: async (name) => (exists(name) ? new Uint8Array(fs.readFileSync(join(path, name))) : undefined),
    async write(name, bytes) {
      fs.mkdirSync(path, { recursive: true });
      fs.writeFileSync(join(path, `${name}.part`), bytes);
      fs.renameSync(join(path, `${name}.part`), join(path, name));
    },
    remove: async (name) => fs.rmSync(join(path, name), { force: true }),
    clear: async () => fs.rmSync(path, { recursive: true, force: true }),
    uri: async (name) => (exists(name) ? `file://${join(path, name)}` : undefined),
  };
}

function memoryFolder(folderName: string): Folder {
  const files = new Map<string, Uint8Array>();
  return {
    list: async () => [...files.keys()],
    read: async (name) => files.get(name),
    write: async (name, bytes) => void files.set(name, bytes),
    remove: async (name) => void files.delete(name),
    clear: async () => files.clear(),
    uri: async (name) => (files.has(name) ? `file:///${folderName}/${name}` : undefined),
  };
}

const deviceOf = (sqlite: Sqlite, folder: Device['folder']): Device => ({
  sqlite,
  folder,
  newId: () => randomUUID(),
  now: () => new Date(),
});

/** Real SQLite files and real folders under `root`. */
export function diskDevice(root: string): Device {
  fs.mkdirSync(root, { recursive: true });
  return deviceOf(
    {
      open: async (name) => nodeDriver(join(root, name)),
      openCopy,
      remove: async (name) => fs.rmSync(join(root, name), { force: true }),
    },
    (name) => diskFolder(join(root, name)),
  );
}

/** Real SQLite in memory. What it holds outlasts closing the diary, so a test can "restart" on it. */
export function memoryDevice(): Device {
  const databases = new Map<string, SqlDriver>();
  const folders = new Map<string, Folder>();
  const kept = <T>(map: Map<string, T>, name: string, create: () => T) =>
    map.get(name) ?? map.set(name, create()).get(name)!;
  return deviceOf(
    {
      open: async (name) =>
        kept(databases, name, () => ({ ...nodeDriver(':memory:'), close: async () => {} })),
      openCopy,
      remove: async (name) => void databases.delete(name),
    },
    (name) => kept(folders, name, () => memoryFolder(name)),
  );
}
