import { Appearance } from 'react-native';
import { create } from 'zustand';

const light = {
  ground: '#FFFFFF',
  panel: '#F2F5EF',
  /** Something lying on a panel, or floating over the ground. */
  raised: '#FFFFFF',
  line: '#DFE5DB',
  outline: '#7F8C83',
  ink: '#15211A',
  muted: '#56635A',
  awning: '#14532D',
  awningStripe: '#1A6137',
  onAwning: '#FFFFFF',
  onAwningMuted: '#C9E7D0',
  action: '#166534',
  onAction: '#FFFFFF',
  actionTint: '#E1F1E0',
  energy: '#D93A17',
  energyTint: '#FDE9E2',
  protein: '#7B3FA0',
  fat: '#B97A00',
  carbs: '#4C9418',
  water: '#0B69B7',
  waterTint: '#E6F2FC',
  caution: '#7A4B00',
  cautionTint: '#FFEFC7',
  danger: '#B3261E',
  dangerTint: '#FCE9E7',
  scrim: 'rgba(8, 16, 11, 0.55)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#0E1410',
  panel: '#1A231D',
  raised: '#26322A',
  line: '#2D3A31',
  outline: '#74847A',
  ink: '#F0F4EE',
  muted: '#A3B1A6',
  awning: '#163B25',
  awningStripe: '#1B462C',
  onAwning: '#FFFFFF',
  onAwningMuted: '#B5D6BD',
  action: '#7DD894',
  onAction: '#082412',
  actionTint: '#1B3524',
  energy: '#FF7A59',
  energyTint: '#3A2019',
  protein: '#C79BEA',
  fat: '#F2BE4B',
  carbs: '#A3D95F',
  water: '#6DBBFA',
  waterTint: '#12273A',
  caution: '#F7CB6B',
  cautionTint: '#3A2D0E',
  danger: '#FFA49B',
  dangerTint: '#3D1B18',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

// Read once, then followed. In a browser each further read can swallow a change, and leave half a screen behind.
export const useIsDark = create<boolean>(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === 'dark', true));

export const useColors = (): Colors => (useIsDark() ? dark : light);

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 14, lg: 20, pill: 999 };
export const TOUCH_TARGET = 44;

/** Centres content on a wide window. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
export const floating = { boxShadow: '0 6px 20px rgba(8, 24, 14, 0.28)' } as const;
