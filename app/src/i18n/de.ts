import { backup } from './de/backup';
import { body } from './de/body';
import { common } from './de/common';
import { history } from './de/history';
import { importing } from './de/importing';
import { logging } from './de/logging';
import { packages } from './de/packages';
import { photo } from './de/photo';
import { server } from './de/server';
import { settings } from './de/settings';
import { today } from './de/today';
import type { Messages } from './en';

export const de: Messages = {
  common,
  photo,
  logging,
  packages,
  backup,
  importing,
  server,
  today,
  history,
  settings,
  body,
};
