import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from './routes';
import { allScreens } from './screens/all';

const toPath = (name: string) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase();

/** `MealEditor` is `/meal-editor` on the web and `aifoodtracker://meal-editor` on a phone. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: ['aifoodtracker://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: '', History: 'history', Dishes: 'dishes', Settings: 'settings' } },
      ...Object.fromEntries(Object.keys(allScreens).map((name) => [name, toPath(name)])),
    },
  },
};
