import { pendingMeal } from '@tracker/core/meals/testing/recognized-meal';
import { OATMEAL_REPLY } from '@tracker/core/recognition/testing/replies';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { deleteMeal } from '../actions/delete-meal';
import { saveMeal } from '../actions/save-meal';
import { openTestDiary } from '../testing/open-test-diary';
import { anItem } from '../testing/records';
import { createHttpRecognitionService } from './http-recognition-service';
import { PhotoSender } from './photo-sender';

const JPEG = Buffer.from('a photo').toString('base64');
const EATEN_AT = '2026-03-10T12:00:00+01:00';
const GOOD = JSON.stringify(OATMEAL_REPLY);

let diary, server, connection, requests, answer;

const replying =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status, { 'retry-after': '0' }).end(body);
const hangingUp = (response) => response.destroy();
const silent = () => {};

beforeEach(async () => {
  diary = await openTestDiary();
  requests = [];
  answer = replying(GOOD);
  server = createServer(async (request, response) => {
    requests.push({ body: await json(request), headers: request.headers, response });
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  connection = { url: `http://127.0.0.1:${server.address().port}` };
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

const newSender = (timeoutMs) =>
  new PhotoSender(
    diary,
    createHttpRecognitionService(async () => connection, timeoutMs),
    'en-GB',
  );

async function photograph(sender = newSender()) {
  const { mealId, settled } = await sender.start(JPEG, { eatenAt: EATEN_AT });
  await settled;
  return diary.meals.byId(mealId);
}

async function photographInFlight(sender) {
  answer = silent;
  const flight = await sender.start(JPEG, { eatenAt: EATEN_AT });
  await vi.waitFor(() => expect(requests).toHaveLength(1), 30_000);
  return { ...flight, reply: () => replying(GOOD)(requests[0].response) };
}

const statuses = async () => (await diary.meals.all()).map(({ status }) => status).sort();

test('the server gets the photo, the time and the locale, and a token only if there is one', async () => {
  expect(await photograph()).toMatchObject({ status: 'recognized', name: 'Oatmeal with banana' });
  connection.token = 'secret';
  await photograph();
  expect(requests[0].body).toEqual({ imageBase64: JPEG, eatenAt: EATEN_AT, locale: 'en-GB' });
  expect(requests.map(({ headers }) => headers.authorization)).toEqual([undefined, 'Bearer secret']);
});

test.each([
  ['no reply', silent, 'draft', 'timeout'],
  ['a reply that stalls halfway', (response) => response.write(GOOD.slice(0, 40)), 'draft', 'timeout'],
  ['a dropped connection', hangingUp, 'draft', 'unreachable'],
  ['a server still starting', replying('{}', 503), 'draft', 'unreachable'],
  ['a 429', replying('{}', 429), 'failed', 'busy'],
  ['a 401', replying('{}', 401), 'failed', 'unpaired'],
  ['a 415', replying('{}', 415), 'failed', 'refused'],
  ['fenced JSON', replying(`\`\`\`json\n${GOOD}\n\`\`\``), 'failed', 'invalid-reply'],
  ['prose around JSON', replying(`Here you are: ${GOOD} Enjoy!`), 'failed', 'invalid-reply'],
  ['cut-off JSON', replying(GOOD.slice(0, 90)), 'failed', 'invalid-reply'],
  ['an empty reply', replying(''), 'failed', 'invalid-reply'],
  ['an impossible weight', replying(GOOD.replace('200', '-200')), 'failed', 'invalid-reply'],
])('%s ends recoverably, with the photo kept', async (_, badAnswer, status, setback) => {
  answer = badAnswer;
  const meal = await photograph(newSender(setback === 'timeout' ? 200 : undefined));
  expect(meal).toMatchObject({ status, setback });
  expect(await diary.photos.readBase64(meal.photoPath)).toBe(JPEG);

  answer = replying(GOOD);
  await newSender().send(meal.id);
  expect(await statuses()).toEqual(['recognized']);
});

test('one dropped connection is retried without troubling the user', async () => {
  answer = (response) => (requests.length === 1 ? hangingUp : replying(GOOD))(response);
  expect((await photograph()).status).toBe('recognized');
});

test('with no server set up the photo waits, and goes once there is one', async () => {
  const paired = connection;
  connection = undefined;
  expect(await photograph()).toMatchObject({ status: 'draft', setback: 'no-server' });
  connection = paired;
  await newSender().sendWaiting();
  expect(await statuses()).toEqual(['recognized']);
});

test('cancelling drops the request, and the draft is not sent again unasked', async () => {
  const sender = newSender();
  const { mealId, settled } = await photographInFlight(sender);
  await Promise.all([once(requests[0].response, 'close'), sender.cancel(mealId), settled]);
  await sender.sendWaiting();
  expect(await diary.meals.byId(mealId)).toMatchObject({ status: 'draft', setback: 'cancelled' });
  expect(requests).toHaveLength(1);
});

async function killWhilePending(count) {
  const photoPath = await diary.photos.saveBase64(JPEG);
  await diary.meals.put(Array.from({ length: count }, () => ({ ...pendingMeal(), photoPath })));
  diary = await openTestDiary(diary.vault.device);
}

test('meals left pending by a kill are sent at the next launch, each once', async () => {
  await killWhilePending(2);
  const sender = newSender();
  await Promise.all([sender.sendWaiting(), sender.sendWaiting()]);
  expect(await statuses()).toEqual(['recognized', 'recognized']);
  expect(requests).toHaveLength(2);
});

test('a busy server is not sent the rest of the queue, which goes on waiting', async () => {
  await killWhilePending(3);
  answer = replying('{}', 429);
  await newSender().sendWaiting();
  expect(await statuses()).toEqual(['draft', 'draft', 'failed']);
  expect(requests).toHaveLength(1);
});

test('the queue leaves alone a photo that is already on its way', async () => {
  const sender = newSender();
  const { reply, settled } = await photographInFlight(sender);
  await sender.sendWaiting();
  reply();
  await settled;
  expect([requests.length, await statuses()]).toEqual([1, ['recognized']]);
});

test('a late answer does not bring back a deleted meal', async () => {
  const { mealId, reply, settled } = await photographInFlight(newSender());
  await deleteMeal(diary, mealId);
  reply();
  await settled;
  expect(await statuses()).toEqual([]);
});

test('a late answer does not overwrite a meal entered by hand', async () => {
  const { mealId, reply, settled } = await photographInFlight(newSender());
  await saveMeal(diary, { ...(await diary.meals.byId(mealId)), items: [anItem()] });
  reply();
  await settled;
  expect(await diary.meals.byId(mealId)).toMatchObject({ status: 'confirmed', name: 'Oats' });
});

test('a draft whose photo is gone fails, and says so', async () => {
  const meal = { ...pendingMeal(), photoPath: 'gone.jpg' };
  await diary.meals.put(meal);
  await newSender().sendWaiting();
  expect(await diary.meals.byId(meal.id)).toMatchObject({ status: 'failed', setback: 'no-photo' });
});
