import { PairScreen } from '../../features/server/pair-screen';
import { ServerScreen } from '../../features/server/server-screen';
import type { Screens } from '../routes';

export const serverScreens: Screens = {
  Pair: { component: PairScreen, modal: true },
  Server: { component: ServerScreen },
};
