import { OATMEAL_REPLY } from '../../recognition/testing/replies.ts';
import type { Stamp } from '../stamp.ts';
import { newPhotoMeal, type PhotoFields, withRecognition } from '../status.ts';

let ids = 0;
export const stamp: Stamp = { now: new Date('2026-03-10T11:00:00Z'), newId: () => `id-${++ids}` };

export const pendingMeal = (fields: Partial<PhotoFields> = {}) =>
  newPhotoMeal({ eatenAt: '2026-03-10T12:00:00+01:00', ...fields }, stamp);

export const recognizedMeal = (reply = OATMEAL_REPLY) => withRecognition(pendingMeal(), reply, stamp);
