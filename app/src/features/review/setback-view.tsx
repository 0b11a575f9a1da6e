import type { DishOffer } from '@tracker/core/learning/dish-offers';
import type { Meal } from '@tracker/core/meals/meal';
import { startEdit, withDish } from '@tracker/core/meals/meal-edit';
import { asEntered, withHint } from '@tracker/core/meals/status';
import type { Setback } from '@tracker/core/recognition/setback';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Server from 'lucide-react-native/icons/server';
import { StyleSheet } from 'react-native';
import { useDiary } from '../../data/diary-context';
import { usePhotoSender } from '../../data/recognition/recognition-provider';
import { useMessages } from '../../i18n/locale';
import { usePickFoods } from '../../navigation/pick-foods';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { Glyph } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { MealPhoto } from '../../ui/meal/meal-photo';
import { useWhenText } from '../../ui/meal/use-when-text';
import { Screen } from '../../ui/screen';
import { useAttempt } from '../../ui/use-action';
import { DiscardButton } from '../../ui/meal/discard-button';
import { DishChips } from './dish-chips';
import { HintForm } from './hint-form';
import type { ReviewProps } from './review-props';

type Way = 'keep' | 'retry' | 'manual' | 'server' | 'retake';

/** The ways on from each setback, the likeliest first. */
const WAYS_ON: Record<Setback, { icon: Glyph; ways: [Way, ...Way[]] }> = {
  unreachable: { icon: CloudOff, ways: ['keep', 'retry', 'manual'] },
  timeout: { icon: Hourglass, ways: ['keep', 'retry', 'manual'] },
  'no-server': { icon: Server, ways: ['server', 'keep', 'manual'] },
  cancelled: { icon: Hourglass, ways: ['retry', 'keep', 'manual'] },
  busy: { icon: Hourglass, ways: ['retry', 'manual'] },
  unpaired: { icon: Server, ways: ['server', 'retry', 'manual'] },
  refused: { icon: CircleAlert, ways: ['retry', 'manual'] },
  'invalid-reply': { icon: CircleAlert, ways: ['retry', 'manual'] },
  'no-food': { icon: ScanSearch, ways: ['retake', 'manual'] },
  'no-photo': { icon: CircleAlert, ways: ['manual'] },
};

interface SetbackViewProps extends ReviewProps {
  offers: readonly DishOffer[];
  /** The user has said what the photo shows, without the server. */
  onEntered: (meal: Meal) => void;
}

function useWaysOn({
  meal,
  onEntered,
}: SetbackViewProps): Record<Way, { label: string; run: () => unknown }> {
  const { common, photo } = useMessages();
  const navigation = useAppNavigation();
  const sender = usePhotoSender();
  const pickFoods = usePickFoods();
  const enter = async () => {
    const items = await pickFoods();
    if (items.length > 0) onEntered(asEntered({ ...meal, items }));
  };
  const retake = () =>
    navigation.replace('Capture', {
      date: meal.localDate,
      mealType: meal.request?.mealType,
      replaces: meal.id,
    });
  return {
    keep: { label: photo.review.saveDraft, run: () => navigation.goBack() },
    retry: { label: common.tryAgain, run: () => sender.send(meal.id) },
    manual: { label: photo.review.enterManually, run: enter },
    server: { label: photo.review.setUpServer, run: () => navigation.navigate('Server') },
    retake: { label: photo.review.retake, run: retake },
  };
}

/** A photo without a result: why, and what to do next. It is already safe in the diary. */
export function SetbackView(props: SetbackViewProps) {
  const { meal, photoUri, leaveAfter, offers, onEntered } = props;
  const t = useMessages().photo.review;
  const { newId } = useDiary();
  const sender = usePhotoSender();
  const attempt = useAttempt();
  const actions = useWaysOn(props);
  const setback = meal.setback ?? (meal.status === 'draft' ? 'unreachable' : 'invalid-reply');
  const { icon, ways } = WAYS_ON[setback];
  const [main, ...others] = ways;

  const footer = (
    <>
      <Button label={actions[main].label} onPress={() => void attempt(actions[main].run)} />
      <Row wrap>
        {others.map((way) => (
          <Button
            key={way}
            compact
            variant="secondary"
            label={actions[way].label}
            onPress={() => void attempt(actions[way].run)}
            style={styles.other}
          />
        ))}
      </Row>
    </>
  );

  return (
    <Screen
      kind="modal"
      title={t.title}
      subtitle={useWhenText(meal)}
      actions={<DiscardButton mealId={meal.id} leaveAfter={leaveAfter} />}
      footer={footer}
    >
      <Stack gap="md">
        {setback !== 'no-photo' && <MealPhoto uri={photoUri} />}
        <Stack role="status">
          <EmptyState icon={icon} {...t.setbacks[setback]} />
        </Stack>
        {setback === 'no-food' && (
          <HintForm
            onSend={(hint) => void attempt(() => sender.send(meal.id, (stored) => withHint(stored, hint)))}
          />
        )}
        <DishChips
          label={t.yourDishes}
          offers={offers}
          onUse={(dish) => onEntered(asEntered(withDish(startEdit(meal), dish, newId).meal))}
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ other: { flexGrow: 1 } });
