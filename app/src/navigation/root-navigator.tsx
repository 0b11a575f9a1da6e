import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { DishesScreen } from '../features/dishes/dishes-screen';
import { HistoryScreen } from '../features/history/history-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { TodayScreen } from '../features/today/today-screen';
import type { RootParams, RouteName, TabParams } from './routes';
import { allScreens } from './screens/all';
import { TabBar } from './tab-bar';

// On by default on phones. On the web it takes hidden tabs out of the keyboard's path.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabParams>();
const Root = createNativeStackNavigator<RootParams>();

// Not a native modal: on iOS a page opened from one would land underneath it.
const RISING = { animation: 'fade_from_bottom', animationDuration: 200, gestureEnabled: false } as const;

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Dishes" component={DishesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Root.Navigator screenOptions={{ headerShown: false }}>
      <Root.Screen name="Tabs" component={Tabs} />
      {Object.entries(allScreens).map(([name, { component, modal }]) => (
        <Root.Screen
          key={name}
          name={name as RouteName}
          component={component as ComponentType}
          options={modal ? RISING : undefined}
        />
      ))}
    </Root.Navigator>
  );
}
