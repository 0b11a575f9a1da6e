import type { MealType } from '@tracker/core/meals/meal-time';
import { Image } from 'expo-image';
import Apple from 'lucide-react-native/icons/apple';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Salad from 'lucide-react-native/icons/salad';
import { StyleSheet } from 'react-native';
import { usePhotoUri } from '../data/use-photo-uri';
import { Icon } from './icon';
import { Stack } from './layout';
import { useColors } from './theme';

export const MEAL_TYPE_ICONS = { breakfast: Croissant, lunch: Salad, dinner: CookingPot, snack: Apple };

const TINTS = {
  breakfast: { fill: 'cautionTint', ink: 'fat' },
  lunch: { fill: 'actionTint', ink: 'action' },
  dinner: { fill: 'energyTint', ink: 'energy' },
  snack: { fill: 'panel', ink: 'protein' },
} as const;

interface PhotoTileProps {
  photoPath?: string;
  /** Chooses the picture shown when there is no photo. */
  mealType?: MealType;
  size?: number;
}

export function PhotoTile({ photoPath, mealType = 'lunch', size = 80 }: PhotoTileProps) {
  const uri = usePhotoUri(photoPath);
  const { fill, ink } = TINTS[mealType];
  const shape = { width: size, height: size, borderRadius: size / 4.5, backgroundColor: useColors()[fill] };
  return (
    <Stack aria-hidden align="center" justify="center" style={[styles.tile, shape]}>
      {uri ? (
        <Image
          source={{ uri }}
          alt=""
          accessibilityLabel=""
          cachePolicy="memory"
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon glyph={MEAL_TYPE_ICONS[mealType]} color={ink} size={size * 0.4} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ tile: { overflow: 'hidden' } });
