import type { Screens } from '../routes';

export const diaryScreens: Screens = {};
