import Camera from 'lucide-react-native/icons/camera';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { column, floating, radius, space, useColors } from '../../ui/theme';

export function AddButtons({ date }: { date?: string }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const target = date ? { date } : undefined;
  return (
    <Row justify="flex-end" style={styles.frame}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: useColors().raised }]}>
        <Button
          variant="plain"
          icon={Search}
          label={t.today.manual}
          style={styles.button}
          onPress={() => navigation.navigate('FoodSearch', target)}
        />
        <Button
          icon={Camera}
          label={t.today.photo}
          style={styles.button}
          onPress={() => navigation.navigate('Capture', target)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { ...column, paddingHorizontal: space.lg, paddingBottom: space.md, pointerEvents: 'box-none' },
  pill: { ...floating, flexShrink: 1, padding: space.xs, borderRadius: radius.pill },
  button: { flexShrink: 1 },
});
