import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { lookUpProduct } from './open-food-facts';

// A stand-in on loopback, shaped after the API's documented replies.
let reply;
let requests;
const server = createServer((request, response) => {
  requests.push(request);
  if (!reply) return request.socket.destroy();
  response
    .writeHead(reply.status ?? 200)
    .end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
}).listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => server.close());
beforeEach(() => void (requests = []));

function lookUp(answer) {
  reply = answer;
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return lookUpProduct('3017624010701', { language: 'fr', headers: { 'User-Agent': 'Tracker/1' }, baseUrl });
}
const found = (product) => ({
  body: { code: '3017624010701', status: 1, status_verbose: 'product found', product },
});
const SPREAD = {
  'energy-kcal_100g': 539,
  energy_100g: 2255,
  fat_100g: 30.9,
  carbohydrates_100g: 57.5,
  proteins_100g: 6.3,
  sodium_100g: 0.043,
};

test('asks for the needed fields under the name of the app, and maps the product', async () => {
  const result = await lookUp(
    found({
      product_name: 'Nutella',
      brands: 'Ferrero, Nutella',
      serving_quantity: '15',
      nutriments: { ...SPREAD, fat_unit: 'g' },
    }),
  );
  expect(result).toEqual({
    outcome: 'found',
    draft: {
      doubtful: [],
      fields: {
        name: 'Ferrero Nutella',
        basis: 'per100',
        serving: 15,
        drink: false,
        kcal: 539,
        fatG: 30.9,
        carbsG: 57.5,
        proteinG: 6.3,
        sodiumMg: 43,
      },
    },
  });
  const url = new URL(requests[0].url, 'http://127.0.0.1');
  expect(url.pathname).toBe('/api/v2/product/3017624010701');
  expect(url.searchParams.get('fields').split(',')).toContain('nutriments');
  expect(url.searchParams.get('lc')).toBe('fr');
  expect(requests[0].headers['user-agent']).toBe('Tracker/1');
});

test('energy given only in kilojoules is converted', async () => {
  const { draft } = await lookUp(found({ nutriments: { ...SPREAD, 'energy-kcal_100g': undefined } }));
  expect(draft.fields.kcal).toBe(539);
});

test('kilojoules entered as kcal are marked for checking', async () => {
  const { draft } = await lookUp(found({ nutriments: { ...SPREAD, 'energy-kcal_100g': 2255 } }));
  expect(draft.doubtful).toContain('kcal');
});

test('empty and odd values stay unknown, and are marked', async () => {
  const { draft } = await lookUp(
    found({
      product_name: null,
      serving_quantity: 0,
      nutriments: { ...SPREAD, fat_100g: '', proteins_100g: -1 },
    }),
  );
  expect(draft.fields).toMatchObject({ name: '', serving: undefined, carbsG: 57.5 });
  expect(draft.fields).not.toHaveProperty('fatG');
  expect(draft.doubtful).toEqual(['fatG', 'proteinG']);
});

test.each([
  ['unknown', { status: 404, body: { status: 0, status_verbose: 'product not found' } }],
  ['unknown', { body: { status: 0, status_verbose: 'no code or invalid code' } }],
  ['busy', { status: 429, body: '' }],
  ['busy', { status: 503, body: '<html>' }],
  ['unreachable', { status: 500, body: '' }],
  ['unreachable', { body: '<html>Sign in to this network' }],
  ['unreachable', undefined],
])('is %s after %j, with no second request', async (outcome, answer) => {
  expect(await lookUp(answer)).toEqual({ outcome });
  expect(requests).toHaveLength(1);
});
