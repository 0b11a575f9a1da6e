import { SIZES } from '@tracker/core/meals/meal-edit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { haptics } from '../../platform/haptics';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, useColors } from '../../ui/theme';

export function SizeStepper({ size, onChange }: { size: number; onChange: (size: number) => void }) {
  const { messages, format } = useLocale();
  const t = messages.photo.review;
  const step = (by: number) => {
    const next = SIZES[SIZES.indexOf(size) + by];
    const onPress = () => {
      haptics.tap();
      if (next) onChange(next);
    };
    return { compact: true, variant: 'plain', disabled: !next, onPress, style: styles.step } as const;
  };
  return (
    <Row role="group" aria-label={t.size} style={[styles.track, { backgroundColor: useColors().panel }]}>
      <Button icon={Minus} label={t.smaller} {...step(-1)} />
      <Text variant="strong" aria-live="polite">
        {t.percent(format.number(size * 100))}
      </Text>
      <Button icon={Plus} label={t.larger} {...step(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, gap: 0 },
  step: { flex: 1, paddingHorizontal: 0 },
});
