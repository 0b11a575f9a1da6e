import type { Screens } from '../routes';

export const serverScreens: Screens = {};
