import { recognitionResultSchema } from '@tracker/core/recognition/contract';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { Refusal } from '../../refusal.ts';
import { completion, startMockChatServer } from './testing/mock-chat-server.ts';
import { MAX_WAITING_PHOTOS, REST_MS, withVisionLanguageModel } from './vlm-recognizer.ts';

const photo = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'tan' } })
  .withExif({ IFD0: { Copyright: 'private' } })
  .webp()
  .toBuffer();
const context = { eatenAt: '2027-01-06T12:30:00+01:00', locale: 'en-GB' };

const seen = (foodRef, alternatives = []) => ({
  name: foodRef,
  foodRef,
  grams: 100,
  confidence: 0.7,
  alternatives,
});
const byDefault = {
  kind: 'food',
  name: 'Default answer',
  mealType: 'lunch',
  timeOfDay: 'midday',
  tags: [],
  fingerprint: { model: 'default', vector: 'AAAA' },
  items: [seen('rice'), seen('chicken-thigh', [seen('pork')])],
};

const listOf = (...items) =>
  JSON.stringify({ items: items.map(([name, grams, plainName]) => ({ name, plainName, grams })) });
const GOOD = listOf(['steamed white rice', 180], ['Grilled chicken breast', 150], ['Green beans', 80]);

async function setUp(answer, { result = byDefault, ...settings } = {}) {
  const mock = await startMockChatServer(typeof answer === 'string' ? () => completion(answer) : answer);
  const reader = withVisionLanguageModel(
    { recognize: async () => result },
    { url: mock.url, timeoutMs: 60_000, ...settings },
  );
  return {
    ...mock,
    recognize: (more = {}, signal?) => reader.recognize(photo, { ...context, ...more }, signal),
  };
}

const weights = ({ items }) => items.map(({ foodRef, grams }) => [foodRef, grams]);

let logged;
beforeEach(() => void (logged = vi.spyOn(console, 'error').mockImplementation(() => {})));
afterEach(() => void vi.restoreAllMocks());

describe('a good reply', () => {
  test('gives our foods and nutrients with the model’s weights, and keeps the fingerprint', async () => {
    const result = recognitionResultSchema.parse(await (await setUp(GOOD)).recognize());
    expect(weights(result)).toEqual([
      ['rice', 180],
      ['chicken-breast', 150],
      ['green-beans', 80],
    ]);
    expect(result.items[0].per100g.kcal).toBe(130);
    expect(result).toMatchObject({
      name: 'Chicken breast, Rice & Green beans',
      fingerprint: byDefault.fingerprint,
    });
    expect(result.tags).toContain('meat');
  });

  test('is the more confident the closer the default engine came, whose guesses become alternatives', async () => {
    const { items } = await (await setUp(GOOD)).recognize();
    expect(items.map(({ confidence }) => confidence)).toEqual([0.85, 0.65, 0.45]);
    expect(items[1].alternatives.slice(0, 2).map(({ foodRef }) => foodRef)).toEqual([
      'chicken-thigh',
      'pork',
    ]);
  });

  test('is named in the language of the request, and a drink has a volume', async () => {
    const result = await (await setUp(listOf(['milk', 206]))).recognize({ locale: 'de-AT' });
    expect(result).toMatchObject({ name: 'Milch', items: [{ name: 'Milch', volumeMl: 200 }] });
  });

  test.each([
    ['pan-seared salmon with lemon', 'fish', 'salmon'],
    ['pasta with tomato sauce', 'pasta', 'pasta-with-tomato-sauce'],
    ['Fish and chips', 'fish', 'fish-and-chips'],
    ['rice topped with sesame seeds', 'rice', 'rice'],
    ['Königsberger Klopse', 'meatballs', 'meatballs'],
  ])('maps "%s"', async (name, plainName, foodRef) => {
    expect(weights(await (await setUp(listOf([name, 200, plainName]))).recognize())).toEqual([
      [foodRef, 200],
    ]);
  });

  test('keeps an unknown food without nutrients, ignores a repeat, and adds up two names for one food', async () => {
    const reply = listOf(['fries', 100], ['fries', 100], ['French fries', 40], ['Zxqvort', 30]);
    const { items } = await (await setUp(reply)).recognize();
    expect(weights({ items })).toEqual([
      ['french-fries', 140],
      [undefined, 30],
    ]);
    expect(items[1]).toEqual({ name: 'Zxqvort', grams: 30, confidence: 0.2, alternatives: [] });
  });
});

describe('the request', () => {
  test('carries a small JPEG without metadata, the schema, the hint as quoted text, and the key', async () => {
    const { recognize, requests } = await setUp(GOOD, { apiKey: 'secret', model: 'chosen' });
    await recognize({ hint: 'no "oil"' });
    const [{ headers, body }] = requests;
    const [image, text] = body.messages[0].content;
    const sent = await sharp(
      Buffer.from(image.image_url.url.replace('data:image/jpeg;base64,', ''), 'base64'),
    ).metadata();
    expect([sent.format, sent.width, sent.exif]).toEqual(['jpeg', 768, undefined]);
    expect(text.text).toContain(String.raw`"no \"oil\""`);
    expect(body.response_format.json_schema.schema.properties.items.maxItems).toBe(8);
    expect([headers.authorization, body.model]).toEqual(['Bearer secret', 'chosen']);
  });

  test('needs only the address: the path and the model are found', async () => {
    const { url, requests } = await startMockChatServer(() => completion(GOOD));
    const settings = { url: new URL(url).origin, timeoutMs: 60_000 };
    await withVisionLanguageModel({ recognize: async () => byDefault }, settings).recognize(photo, context);
    expect(requests[0].body.model).toBe('listed-model');
  });

  test.each([
    ['a label', { ...byDefault, kind: 'label' }],
    ['no food', { ...byDefault, kind: 'no-food', items: [] }],
    ['a branded package', { ...byDefault, items: [seen('branded:1')] }],
  ])('is not made for %s', async (_, result) => {
    const { recognize, requests } = await setUp(GOOD, { result });
    expect(await recognize()).toBe(result);
    expect(requests).toEqual([]);
  });

  test('is not made for a photo that the default engine refuses', async () => {
    const refuse = () => Promise.reject(new Refusal('damaged-image', 'Damaged.'));
    const { url, requests } = await startMockChatServer(() => completion(GOOD));
    const reader = withVisionLanguageModel({ recognize: refuse }, { url, timeoutMs: 60_000 });
    await expect(reader.recognize(photo, context)).rejects.toBeInstanceOf(Refusal);
    expect(requests).toEqual([]);
  });
});

describe('a local model’s untidy reply is salvaged', () => {
  test.each([
    ['fenced JSON', '```json\n' + GOOD + '\n```'],
    ['prose around JSON', `Sure! Here is the meal: ${GOOD} Enjoy {your} food.`],
    ['thinking aloud', `<think>Maybe [{"name": "soup", "grams": 300}</think>${GOOD}`],
    ['a bare list with a trailing comma', GOOD.slice(9, -2) + ',]'],
    ['weights as text', GOOD.replace('180', '"180 g"')],
  ])('%s', async (_, reply) => {
    expect((await (await setUp(reply)).recognize()).items.map(({ grams }) => grams)).toEqual([180, 150, 80]);
  });

  test.each([-5, 0, 90_000, null, 'lots'])(
    'one odd weight (%s) leaves the two good items of three',
    async (odd) => {
      const result = await (await setUp(listOf(['rice', 180], ['egg', odd], ['peas', 60]))).recognize();
      expect(weights(recognitionResultSchema.parse(result))).toEqual([
        ['rice', 180],
        ['peas', 60],
      ]);
    },
  );
});

describe('the default engine answers', () => {
  test.each([
    ['JSON cut off in a number', GOOD.slice(0, -4), 'cut off'],
    ['a reply that hit the token limit', () => completion(GOOD, 'length'), 'cut off'],
    ['an empty reply', '', 'listed no food'],
    ['an empty list', '{"items": []}', 'listed no food'],
    ['only unknown names', listOf(['Zxqvort', 30]), 'named no food'],
    ['absurd weights', listOf(['rice', 4000], ['egg', 4000]), 'weights'],
    ['a crumb of a weight', listOf(['croissant', 10]), 'weights'],
    ['an error status', (response) => response.writeHead(500).end('{"error":"private"}'), 'status 500'],
    ['a web page', (response) => response.end('<html>private</html>'), 'OpenAI format'],
    ['a dropped connection', (response) => response.destroy(), 'could not be reached'],
    [
      'a redirect',
      (response) => response.writeHead(307, { location: '/v1/models' }).end(),
      'could not be reached',
    ],
  ])('after %s, and logs only the reason', async (_, answer, reason) => {
    expect(await (await setUp(answer)).recognize({ hint: 'private' })).toBe(byDefault);
    expect(logged.mock.calls).toEqual([[expect.stringContaining(reason)]]);
    expect(logged.mock.calls[0][0]).not.toContain('private');
  });

  test.each([
    ['no reply comes', () => {}],
    ['the reply stalls halfway', (response) => response.write('{"choices":')],
  ])('at the deadline when %s', async (_, answer) => {
    expect(await (await setUp(answer, { timeoutMs: 300 })).recognize()).toBe(byDefault);
    expect(logged).toHaveBeenCalledWith(expect.stringContaining('in time'));
  });

  test('at once for a while after an outage, and then the model is tried again', async () => {
    const { recognize, requests } = await setUp((response) =>
      requests.length > 1 ? completion(GOOD) : response.destroy(),
    );
    expect([await recognize(), await recognize()]).toEqual([byDefault, byDefault]);
    expect(requests).toHaveLength(1);
    vi.spyOn(Date, 'now').mockReturnValue(Date.now() + REST_MS);
    expect((await recognize()).items).toHaveLength(3);
  });

  test('at once while the model has a queue, and a cancelled request frees its place', async () => {
    const { recognize, requests } = await setUp(() =>
      requests.length > MAX_WAITING_PHOTOS ? completion(GOOD) : undefined,
    );
    const cancel = new AbortController();
    const queued = Promise.allSettled(
      Array.from({ length: MAX_WAITING_PHOTOS }, () => recognize({}, cancel.signal)),
    );
    await vi.waitFor(() => expect(requests).toHaveLength(MAX_WAITING_PHOTOS), 20_000);
    expect(await recognize()).toBe(byDefault);
    cancel.abort();
    expect((await queued).map(({ status }) => status)).toEqual(Array(MAX_WAITING_PHOTOS).fill('rejected'));
    expect((await recognize()).items).toHaveLength(3);
  });
});
