import { backup } from './es/backup';
import { body } from './es/body';
import { common } from './es/common';
import { history } from './es/history';
import { importing } from './es/importing';
import { logging } from './es/logging';
import { packages } from './es/packages';
import { photo } from './es/photo';
import { server } from './es/server';
import { settings } from './es/settings';
import { today } from './es/today';
import type { Messages } from './en';

export const es: Messages = {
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
