import { backup } from './en/backup';
import { body } from './en/body';
import { common } from './en/common';
import { history } from './en/history';
import { importing } from './en/importing';
import { logging } from './en/logging';
import { packages } from './en/packages';
import { photo } from './en/photo';
import { server } from './en/server';
import { settings } from './en/settings';
import { today } from './en/today';

export const en = {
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

/** Every other language is typed against English. */
export type Messages = typeof en;
