import { backup } from './fr/backup';
import { body } from './fr/body';
import { common } from './fr/common';
import { history } from './fr/history';
import { importing } from './fr/importing';
import { logging } from './fr/logging';
import { packages } from './fr/packages';
import { photo } from './fr/photo';
import { server } from './fr/server';
import { settings } from './fr/settings';
import { today } from './fr/today';
import type { Messages } from './en';

export const fr: Messages = {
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
