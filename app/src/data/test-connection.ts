import type { ServerConnection } from '@tracker/core/pairing/server-connection';
import { serverStatusSchema } from '@tracker/core/pairing/server-status';
import ky, { isHTTPError, SchemaValidationError } from 'ky';

export type ConnectionOutcome =
  'connected' | 'starting' | 'busy' | 'needsToken' | 'refused' | 'notOurs' | 'unreachable';

const OUTCOME_BY_STATUS: Partial<Record<number, ConnectionOutcome>> = {
  401: 'needsToken',
  403: 'refused',
  429: 'busy',
  502: 'unreachable',
  503: 'starting',
  504: 'unreachable',
};

/** Asks the server who it is, with the token and no photo. */
export async function testConnection({ url, token }: ServerConnection): Promise<ConnectionOutcome> {
  try {
    await ky
      .get(`${url}/v1/status`, {
        headers: { authorization: token && `Bearer ${token}` },
        timeout: false,
        totalTimeout: 8000,
        retry: 0,
      })
      .json(serverStatusSchema);
    return 'connected';
  } catch (error) {
    if (isHTTPError(error)) return OUTCOME_BY_STATUS[error.response.status] ?? 'notOurs';
    return error instanceof SyntaxError || error instanceof SchemaValidationError ? 'notOurs' : 'unreachable';
  }
}
