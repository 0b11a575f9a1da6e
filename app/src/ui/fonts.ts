import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { Platform } from 'react-native';

export const fontFiles = {
  regular: BricolageGrotesque_400Regular,
  strong: BricolageGrotesque_600SemiBold,
  heavy: BricolageGrotesque_800ExtraBold,
};

// Phones fall back to a system face for other scripts by themselves; a browser has to be told.
export const fontFamily = (weight: keyof typeof fontFiles) =>
  Platform.OS === 'web' ? `${weight}, system-ui, sans-serif` : weight;
