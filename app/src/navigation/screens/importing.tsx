import { ImportScreen } from '../../features/import/import-screen';
import type { Screens } from '../routes';

export const importingScreens: Screens = { Import: { component: ImportScreen } };
