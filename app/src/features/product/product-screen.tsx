import { useState } from 'react';
import { useMessages } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../ui/discard-guard';
import { MealGone } from '../../ui/meal/meal-gone';
import { type LeaveAfter, useOpenMeal } from '../../ui/meal/use-open-meal';
import { Screen } from '../../ui/screen';
import { ProductSteps } from './product-steps';

/** Takes a scanned barcode or the photo of a package as far as a logged meal. */
export function ProductScreen(props: ScreenProps<'Product'>) {
  const t = useMessages().packages;
  const mealId = props.route.params?.mealId;
  const { meal, leaveAfter } = useOpenMeal(mealId);
  const [hasTyped, setHasTyped] = useState(false);
  const { guard, release } = useDiscardGuard(hasTyped);
  const leave: LeaveAfter = (write) => leaveAfter(() => write().then(release));

  // The browser's history can lead back to a photo that has since been saved.
  if (mealId && !meal?.recognition) {
    return (
      <Screen kind="modal" title={t.title}>
        {meal !== undefined && <MealGone />}
      </Screen>
    );
  }
  return (
    <>
      <ProductSteps
        {...props}
        photoMeal={meal ?? undefined}
        leaveAfter={leave}
        onTyped={() => setHasTyped(true)}
      />
      {guard}
    </>
  );
}
