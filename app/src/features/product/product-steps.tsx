import type { Food } from '@tracker/core/foods/food';
import { asPrinted, BLANK_DRAFT } from '@tracker/core/labels/label-fields';
import { customFoodFields } from '@tracker/core/logging/custom-food';
import type { Meal } from '@tracker/core/meals/meal';
import { newMeal } from '@tracker/core/meals/new-meal';
import { timestampOn } from '@tracker/core/time/local-time';
import { useState } from 'react';
import { deleteMeal } from '../../data/actions/delete-meal';
import { logProduct } from '../../data/actions/log-product';
import { useDiary } from '../../data/diary-context';
import { usePhotoUri } from '../../data/use-photo-uri';
import { useMessages } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { confirmLogged } from '../../ui/confirm-logged';
import { Loading } from '../../ui/empty-state';
import { DiscardButton } from '../../ui/meal/discard-button';
import type { LeaveAfter } from '../../ui/meal/use-open-meal';
import { Screen } from '../../ui/screen';
import { CheckValues } from './check-values';
import { LogProduct } from './log-product';
import { UnknownProduct } from './unknown-product';
import { UnreadBarcode } from './unread-barcode';
import { UnreadLabel } from './unread-label';
import { useProduct } from './use-product';

interface ProductStepsProps extends ScreenProps<'Product'> {
  /** Absent after a live scan, which stores nothing until Save. */
  photoMeal: Meal | undefined;
  leaveAfter: LeaveAfter;
  onTyped: () => void;
}

export function ProductSteps({ route, navigation, photoMeal, leaveAfter, onTyped }: ProductStepsProps) {
  const { date, mealType, barcode: scanned } = route.params ?? {};
  const t = useMessages().packages;
  const diary = useDiary();
  const { step, barcode, defaultName, entry, enter, setBarcode } = useProduct(scanned, photoMeal);
  const [meal, setMeal] = useState(() => {
    const now = diary.now();
    return (
      photoMeal ??
      newMeal(
        { items: [], source: 'manual', eatenAt: timestampOn(date, now), mealType },
        { now, newId: diary.newId },
      )
    );
  });
  const photoUri = usePhotoUri(photoMeal?.photoPath);
  const shared = {
    photoUri,
    actions: photoMeal && <DiscardButton mealId={photoMeal.id} leaveAfter={leaveAfter} />,
  };

  const typeValues = () => enter(BLANK_DRAFT);
  const photograph = () =>
    navigation.replace('Capture', {
      barcode,
      replaces: photoMeal?.id,
      date: photoMeal?.localDate ?? date,
      mealType: photoMeal?.request?.mealType ?? mealType,
    });
  const edit = (food: Food) => {
    const fields = entry?.fields ?? customFoodFields(food);
    enter({
      ...entry,
      fields: { ...fields, ...asPrinted(fields), name: food.name },
      doubtful: [],
      isOpen: true,
    });
  };
  const save = (filled: Meal, food: Food) =>
    leaveAfter(async () => {
      await logProduct(diary, { meal: filled, food, barcode, isNamed: food.name !== defaultName });
      confirmLogged(t.logged(food.name), () => deleteMeal(diary, filled.id));
    });

  switch (step.name) {
    case 'loading':
      return (
        <Screen kind="modal" title={t.title}>
          <Loading />
        </Screen>
      );
    case 'no-barcode':
      return <UnreadBarcode {...shared} onBarcode={setBarcode} onRetake={photograph} />;
    case 'no-label':
      return (
        <UnreadLabel
          {...shared}
          lacksOcr={!!photoMeal?.recognition?.lacksOcr}
          onRetake={photograph}
          onType={typeValues}
        />
      );
    case 'unknown':
      return (
        <UnknownProduct
          {...shared}
          barcode={step.barcode}
          onFound={(draft) => enter({ ...draft, source: 'openFoodFacts' })}
          onPhotograph={photograph}
          onType={typeValues}
        />
      );
    case 'check':
      return (
        <CheckValues
          {...shared}
          draft={step.draft}
          defaultName={defaultName}
          onChange={onTyped}
          onChecked={(fields) =>
            enter({
              fields,
              doubtful: [],
              source: entry?.source === 'openFoodFacts' ? entry.source : undefined,
            })
          }
        />
      );
    case 'amount':
      return (
        <LogProduct
          {...shared}
          {...step}
          defaultName={defaultName}
          meal={meal}
          onMeal={setMeal}
          onEdit={edit}
          onSave={save}
        />
      );
  }
}
