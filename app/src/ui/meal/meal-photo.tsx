import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { radius, useColors } from '../theme';

/** A quarter of the window, so that the first foods show beneath it on any phone. */
export function MealPhoto({ uri }: { uri: string | undefined }) {
  const label = useMessages().photo.meal.photo;
  const height = Math.round(useWindowDimensions().height / 4);
  return (
    <View style={[styles.frame, { height, backgroundColor: useColors().panel }]}>
      {uri && (
        <Image
          source={{ uri }}
          alt={label}
          accessibilityLabel={label}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.lg, overflow: 'hidden' } });
