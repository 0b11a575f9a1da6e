import {
  type ServerConnection,
  serverAddressSchema,
  serverConnectionSchema,
} from '@tracker/core/pairing/server-connection';
import { Subject } from 'rxjs';
import { defaultServerAddress } from '../platform/default-server';
import { secretStore } from '../platform/secret-store';

// One entry holds both, so a token is never sent to another address than the one it was saved with.
const KEY = 'server-connection';
const changes = new Subject<void>();

/** The server the user chose, if any. */
export async function getSavedServer(): Promise<ServerConnection | undefined> {
  const stored = await secretStore.read(KEY);
  return stored ? serverConnectionSchema.safeParse(JSON.parse(stored)).data : undefined;
}

export function getDefaultServer(): ServerConnection | undefined {
  const url = serverAddressSchema.safeParse(defaultServerAddress()).data;
  return url === undefined ? undefined : { url };
}

/** Where photos go. Undefined on a phone that has not been paired. */
export const getServer = async () => (await getSavedServer()) ?? getDefaultServer();

export async function saveServer(connection: ServerConnection) {
  await secretStore.write(KEY, JSON.stringify(connection));
  changes.next();
}

export async function forgetServer() {
  await secretStore.remove(KEY);
  changes.next();
}

/** Returns the function that stops listening. */
export function onServerChange(listener: () => void) {
  const subscription = changes.subscribe(listener);
  return () => subscription.unsubscribe();
}
