// Stands in for llama.cpp, Ollama or vLLM, with the replies that their API documents.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export const completion = (content, finishReason = 'stop') => ({
  object: 'chat.completion',
  choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
});

/** `answer(response)` may return a body to send as JSON, write the response itself, or never answer. */
export async function startMockChatServer(answer) {
  const requests = [];
  const server = createServer(async (request, response) => {
    if (request.url === '/v1/models') return response.end(JSON.stringify({ data: [{ id: 'listed-model' }] }));
    if (request.url !== '/v1/chat/completions') return response.writeHead(404).end();
    requests.push({ headers: request.headers, body: await json(request) });
    const body = await answer(response);
    if (body?.choices) response.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/v1`, requests };
}
