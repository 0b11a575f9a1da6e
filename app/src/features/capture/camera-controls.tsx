import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { HAS_TORCH } from '../../platform/camera';
import { type Glyph, Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAction } from '../../ui/use-action';

interface CameraControlsProps {
  ready: boolean;
  torch: boolean;
  onTorch: (on: boolean) => void;
  onShoot: () => Promise<void>;
  onPick: () => Promise<void>;
}

export function CameraControls({ ready, torch, onTorch, onShoot, onPick }: CameraControlsProps) {
  const t = useMessages().photo.capture;
  const colors = useColors();
  const shoot = useAction(onShoot);
  const pick = useAction(onPick);
  const busy = shoot.busy || pick.busy;
  return (
    <Row justify="space-evenly" style={styles.controls}>
      <SideButton icon={Images} label={t.library} onPress={() => void pick.run()} />
      <Touchable
        label={t.shutter}
        aria-busy={busy}
        disabled={!ready}
        onPress={shoot.run}
        style={[styles.ring, { borderColor: colors.action }]}
      >
        <View style={[styles.shutter, { backgroundColor: colors.action }]}>
          {busy && <ActivityIndicator aria-hidden color={colors.onAction} />}
        </View>
      </Touchable>
      {HAS_TORCH ? (
        <SideButton
          icon={Flashlight}
          label={torch ? t.torchOff : t.torchOn}
          lit={torch}
          onPress={() => onTorch(!torch)}
        />
      ) : (
        <View style={styles.side} />
      )}
    </Row>
  );
}

function SideButton({
  icon,
  label,
  lit,
  onPress,
}: {
  icon: Glyph;
  label: string;
  lit?: boolean;
  onPress: () => void;
}) {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.side, { backgroundColor: lit ? colors.action : colors.panel }]}
    >
      <Icon glyph={icon} color={lit ? 'onAction' : 'ink'} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: space.sm },
  side: { width: 56, height: 56, alignItems: 'center', borderRadius: radius.pill },
  ring: { width: 80, height: 80, padding: space.xs, borderWidth: 4, borderRadius: radius.pill },
  shutter: { flex: 1, justifyContent: 'center', borderRadius: radius.pill },
});
