import type { Screens } from '../routes';

export const packagesScreens: Screens = {};
