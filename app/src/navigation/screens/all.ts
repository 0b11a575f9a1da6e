import type { Screens } from '../routes';
import { backupScreens } from './backup';
import { diaryScreens } from './diary';
import { importingScreens } from './importing';
import { loggingScreens } from './logging';
import { packagesScreens } from './packages';
import { photoScreens } from './photo';
import { serverScreens } from './server';

export const allScreens: Screens = {
  ...backupScreens,
  ...diaryScreens,
  ...importingScreens,
  ...loggingScreens,
  ...packagesScreens,
  ...photoScreens,
  ...serverScreens,
};
