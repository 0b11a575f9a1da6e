import type { Screens } from '../routes';

export const loggingScreens: Screens = {};
