import ky, { isHTTPError } from 'ky';
import { z } from 'zod';
import { MAX_REPLY_TOKENS, REPLY_SCHEMA } from './prompt.ts';
import { VlmFailure } from './vlm-failure.ts';

export interface ChatServer {
  /** Such as http://127.0.0.1:8080/v1. A bare address gets the /v1. */
  url: string;
  /** Absent means the first model that the server lists. */
  model?: string;
  apiKey?: string;
}

const modelListSchema = z.object({ data: z.tuple([z.object({ id: z.string() })], z.unknown()) });
const completionSchema = z.object({
  choices: z.tuple(
    [z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string() }) })],
    z.unknown(),
  ),
});

function failureOf(error: unknown, signal: AbortSignal) {
  if (error instanceof VlmFailure) return error;
  if (signal.aborted) return new VlmFailure('it did not answer in time', { unavailable: true });
  if (isHTTPError(error)) return new VlmFailure(`it answered with status ${error.response.status}`);
  if (error instanceof z.ZodError || error instanceof SyntaxError)
    return new VlmFailure('its answer was not in the OpenAI format');
  return new VlmFailure('it could not be reached', { unavailable: true });
}

function requestFor(model: string, jpeg: Buffer, prompt: string) {
  const image = {
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` },
  };
  return {
    model,
    temperature: 0,
    max_tokens: MAX_REPLY_TOKENS,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'meal', strict: true, schema: REPLY_SCHEMA },
    },
    messages: [{ role: 'user', content: [image, { type: 'text', text: prompt }] }],
  };
}

/** Asks an OpenAI-compatible server about one photo, and gives the text of its reply or throws a `VlmFailure`. */
export function createChatClient({ url, model: chosenModel, apiKey }: ChatServer) {
  const api = ky.create({
    prefix: new URL(url).pathname === '/' ? new URL('v1', url) : url,
    headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
    // The photo goes to the configured address and nowhere else.
    redirect: 'error',
    retry: 0,
    timeout: false,
  });

  return async function ask(jpeg: Buffer, prompt: string, signal: AbortSignal) {
    try {
      const model =
        chosenModel ?? modelListSchema.parse(await api.get('models', { signal }).json()).data[0].id;
      const reply = await api
        .post('chat/completions', { json: requestFor(model, jpeg, prompt), signal })
        .json();
      const [{ finish_reason, message }] = completionSchema.parse(reply).choices;
      if (finish_reason === 'length') throw new VlmFailure('its reply was cut off');
      return message.content;
    } catch (error) {
      throw failureOf(error, signal);
    }
  };
}
