import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { BackupParams } from './params/backup';
import type { DiaryParams } from './params/diary';
import type { ImportingParams } from './params/importing';
import type { LoggingParams } from './params/logging';
import type { PackagesParams } from './params/packages';
import type { PhotoParams } from './params/photo';
import type { ServerParams } from './params/server';

export type TabParams = { Today: undefined; History: undefined; Dishes: undefined; Settings: undefined };

/** On the web, params live in the address and come back as text after a reload, so keep them flat. */
export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & BackupParams &
  DiaryParams &
  ImportingParams &
  LoggingParams &
  PackagesParams &
  PhotoParams &
  ServerParams;

export type RouteName = keyof RootParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParams, Name>;

export type Screens = {
  [Name in RouteName]?: { component: ComponentType<ScreenProps<Name>>; modal?: boolean };
};

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<RootParams>>();
