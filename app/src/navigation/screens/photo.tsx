import type { Screens } from '../routes';

export const photoScreens: Screens = {};
