import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { testConnection } from './test-connection';

async function outcomeOf(answer) {
  const server = createServer((_, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return testConnection({ url: `http://127.0.0.1:${server.address().port}` });
}

describe('testConnection', () => {
  it.each([
    [200, '{"service":"ai-food-water-tracker","version":"9.0.0","later":1}', 'connected'],
    [200, '<html>Router login</html>', 'notOurs'],
    [200, '{"status":"ok"}', 'notOurs'],
    [404, '', 'notOurs'],
    [401, '{}', 'needsToken'],
    [403, '{}', 'refused'],
    [503, '{}', 'starting'],
  ])('takes %i %s for %s', async (status, body, outcome) => {
    expect(await outcomeOf((response) => response.writeHead(status).end(body))).toBe(outcome);
  });

  it('reports a dropped connection as unreachable', async () => {
    expect(await outcomeOf((response) => response.destroy())).toBe('unreachable');
  });
});
