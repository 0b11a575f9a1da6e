import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Lies over the live picture, so it is white on black in either theme. */
export function Viewfinder({ caption }: { caption: string }) {
  return (
    <View style={styles.overlay}>
      <View style={styles.guide}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ))}
      </View>
      <View style={styles.caption}>
        <Text variant="label" color="onAwning" align="center">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'none',
  },
  guide: { width: '100%', maxWidth: 420, maxHeight: '76%', aspectRatio: 1 },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radius.lg,
    borderColor: 'rgba(255, 255, 255, 0.9)',
  },
  caption: {
    position: 'absolute',
    bottom: space.md,
    marginHorizontal: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
  },
});
