import type { Dish } from '@tracker/core/dishes/dish';
import { stepPortions } from '@tracker/core/logging/plate';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Stepper } from '../../ui/stepper';
import { useLogDish } from './use-log-dish';

export function LogNow({ dish }: { dish: Dish }) {
  const { messages: t, format } = useLocale();
  const navigation = useAppNavigation();
  const log = useLogDish();
  const [portions, setPortions] = useState(1);

  const logAndShow = async () => {
    await log(dish, portions);
    navigation.popTo('Tabs', { screen: 'Today' });
  };

  return (
    <Row>
      <Stepper
        name={dish.name}
        text={`${format.number(portions, 1)}×`}
        onStep={(direction) => setPortions(stepPortions(dish, portions, direction))}
      />
      <Button label={t.logging.dish.logNow} onPress={logAndShow} style={styles.grow} />
    </Row>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
