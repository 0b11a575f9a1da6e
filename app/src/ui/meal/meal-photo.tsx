import { Image } from 'expo-image';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { Icon } from '../icon';
import { column, radius, space, useColors } from '../theme';
import { Touchable } from '../touchable';

/** Low enough for the first foods to show beneath it on any phone. A tap shows all of it. */
export function MealPhoto({ uri }: { uri: string | undefined }) {
  const label = useMessages().photo.meal.photo;
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [whole, setWhole] = useState(false);
  const size = whole
    ? { aspectRatio }
    : { height: Math.round(height / (width < column.maxWidth ? 4 : 2.75)) };
  return (
    <Touchable
      label={label}
      aria-expanded={whole}
      onPress={() => setWhole(!whole)}
      style={[styles.frame, size, { backgroundColor: useColors().panel }]}
    >
      {uri && (
        <>
          <Image
            source={{ uri }}
            alt=""
            accessibilityLabel=""
            cachePolicy="memory"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.corner}>
            <Icon glyph={whole ? Minimize : Maximize} color="onAwning" size={14} />
          </View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radius.lg, overflow: 'hidden' },
  corner: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
  },
});
