import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { PhotoTile } from '../../ui/photo-tile';
import { Text } from '../../ui/text';

/** Shaped like the meal that will take its place. */
export function NoMeals({ date, isToday }: { date?: string; isToday: boolean }) {
  const { today: t } = useMessages();
  const navigation = useAppNavigation();
  const target = date ? { date } : undefined;
  return (
    <Stack gap="md">
      <Row gap="md">
        <PhotoTile size={72} />
        <Stack grow>
          <Text variant="heading" level={2}>
            {isToday ? t.emptyTitle : t.emptyPastTitle}
          </Text>
          <Text color="muted">{isToday ? t.emptyMessage : t.emptyPastMessage}</Text>
        </Stack>
      </Row>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          style={styles.button}
          label={t.takePhoto}
          onPress={() => navigation.navigate('Capture', target)}
        />
        <Button
          compact
          variant="secondary"
          style={styles.button}
          label={t.addManually}
          onPress={() => navigation.navigate('FoodSearch', target)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
