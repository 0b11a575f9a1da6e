import { type RecognitionService, recognitionResultSchema } from '@tracker/core/recognition/contract';
import { RecognitionError, type Setback } from '@tracker/core/recognition/setback';
import ky, { isHTTPError, isKyError, isTimeoutError, SchemaValidationError } from 'ky';

export const RECOGNITION_TIMEOUT_MS = 30_000;

type GetServer = () => Promise<{ url: string; token?: string } | undefined>;

// 502 to 504 come from a server that is still starting, or from the proxy in front of one that is down.
const SETBACK_BY_STATUS: Partial<Record<number, Setback>> = {
  401: 'unpaired',
  429: 'busy',
  502: 'unreachable',
  503: 'unreachable',
  504: 'timeout',
};

function setbackOf(error: unknown): Setback {
  if (isTimeoutError(error)) return 'timeout';
  if (isHTTPError(error)) return SETBACK_BY_STATUS[error.response.status] ?? 'refused';
  if (error instanceof SyntaxError || error instanceof SchemaValidationError) return 'invalid-reply';
  return 'unreachable';
}

export const createHttpRecognitionService = (
  getServer: GetServer,
  timeoutMs = RECOGNITION_TIMEOUT_MS,
): RecognitionService => ({
  async recognize(input, signal) {
    const server = await getServer();
    if (!server) throw new RecognitionError('no-server');
    try {
      return await ky
        .post(`${server.url}/v1/recognize`, {
          json: input,
          headers: { authorization: server.token && `Bearer ${server.token}` },
          signal,
          timeout: false,
          totalTimeout: timeoutMs,
          retry: {
            limit: 1,
            methods: ['post'],
            statusCodes: [502, 503],
            maxRetryAfter: 2000,
            // On phones a failed connection is a plain Error, which ky would not retry.
            shouldRetry: ({ error }) => (isKyError(error) ? undefined : true),
          },
        })
        .json(recognitionResultSchema);
    } catch (cause) {
      throw new RecognitionError(signal?.aborted ? 'cancelled' : setbackOf(cause), { cause });
    }
  },
});
