import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useMessages } from '../i18n/locale';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { radius, useColors } from './theme';

interface StepperProps {
  /** What is being counted, for screen readers. */
  name: string;
  text: string;
  onStep: (direction: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({ name, text, onStep, style }: StepperProps) {
  const t = useMessages().logging;
  return (
    <Row style={[styles.track, { backgroundColor: useColors().panel }, style]}>
      <IconButton icon={Minus} color="action" label={t.less(name)} onPress={() => onStep(-1)} />
      <Text variant="label" align="center" numberOfLines={2} aria-live="polite" style={styles.text}>
        {text}
      </Text>
      <IconButton icon={Plus} color="action" label={t.more(name)} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { gap: 0, minHeight: 48, borderRadius: radius.pill },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 36 },
});
