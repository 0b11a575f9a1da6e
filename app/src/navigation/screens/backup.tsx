import type { Screens } from '../routes';

export const backupScreens: Screens = {};
