import type { Screens } from '../routes';

export const importingScreens: Screens = {};
