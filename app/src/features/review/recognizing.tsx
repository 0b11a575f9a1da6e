import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePhotoSender } from '../../data/recognition/recognition-provider';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { MealPhoto } from '../../ui/meal/meal-photo';
import { useWhenText } from '../../ui/meal/use-when-text';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { radius, TOUCH_TARGET, useColors } from '../../ui/theme';
import type { ReviewProps } from './review-props';

const GHOST_WIDTHS = ['56%', '40%', '48%'] as const;

/** Laid out like the result, so that only the words change when it arrives. */
export function Recognizing({ meal, photoUri }: ReviewProps) {
  const { common, photo } = useMessages();
  const colors = useColors();
  const sender = usePhotoSender();
  const isPending = meal.status === 'pending';
  const ghost = [styles.ghost, { backgroundColor: colors.panel }];
  return (
    <Screen
      kind="modal"
      title={photo.review.title}
      subtitle={useWhenText(meal)}
      footer={
        isPending && (
          <Button variant="secondary" label={common.cancel} onPress={() => sender.cancel(meal.id)} />
        )
      }
    >
      <Stack gap="md">
        <MealPhoto uri={photoUri} />
        <Row gap="md" role="status" style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.action} />
          <Text variant="heading" style={styles.words}>
            {isPending && photo.review.recognizing}
          </Text>
        </Row>
        {GHOST_WIDTHS.map((width) => (
          <Row key={width} justify="space-between">
            <View style={[ghost, { width, height: 20 }]} />
            <View style={[ghost, { width: 100, height: TOUCH_TARGET }]} />
          </Row>
        ))}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: TOUCH_TARGET },
  words: { flexShrink: 1 },
  ghost: { borderRadius: radius.md },
});
