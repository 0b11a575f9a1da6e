import { itemsOf } from '@tracker/core/logging/plate';
import { mealTotals } from '@tracker/core/nutrition/totals';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import type { Finder } from './use-finder';

interface PlateFooterProps {
  finder: Finder;
  label: string;
  onDone: (entries: Finder['plate']) => unknown;
}

export function PlateFooter({ finder, label, onDone }: PlateFooterProps) {
  const { messages, format } = useLocale();
  const t = messages.logging.search;
  const count = finder.whole.length;
  const kcal = format.kcal(mealTotals(finder.whole.flatMap((entry) => itemsOf(entry))).kcal);

  const finish = () => {
    const typed = finder.takeTyped();
    return typed.isReady ? onDone(typed.entries) : typed.review();
  };

  return (
    <Row gap="md">
      <Touchable
        label={t.review(count, kcal)}
        onPress={() => finder.takeTyped().review()}
        style={styles.half}
      >
        <Text variant="heading">{kcal}</Text>
        <Text variant="caption" color="muted">
          {t.items(count)}
        </Text>
      </Touchable>
      <Button label={label} onPress={finish} style={styles.half} />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
