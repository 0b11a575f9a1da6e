import { backup } from './zh/backup';
import { body } from './zh/body';
import { common } from './zh/common';
import { history } from './zh/history';
import { importing } from './zh/importing';
import { logging } from './zh/logging';
import { packages } from './zh/packages';
import { photo } from './zh/photo';
import { server } from './zh/server';
import { settings } from './zh/settings';
import { today } from './zh/today';
import type { Messages } from './en';

export const zh: Messages = {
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
