import { toGtin } from '@tracker/core/barcodes/gtin';
import { LABEL_HINT } from '@tracker/core/labels/label-hint';
import { readPairingLink } from '@tracker/core/pairing/pairing-link';
import { timestampOn } from '@tracker/core/time/local-time';
import { useRef, useState } from 'react';
import { deleteMeal } from '../../data/actions/delete-meal';
import { useDiary } from '../../data/diary-context';
import { usePhotoSender } from '../../data/recognition/recognition-provider';
import { useMessages } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { haptics } from '../../platform/haptics';
import { useAttempt } from '../../ui/use-action';

/** `unstored` is a photo that the diary would not take, held so that it can be tried again. */
type Trouble = { message: string; unstored?: string };

export function useCapture({ route, navigation }: ScreenProps<'Capture'>) {
  const { date, mealType, barcode, replaces } = route.params ?? {};
  const { common, photo } = useMessages();
  const diary = useDiary();
  const sender = usePhotoSender();
  const attempt = useAttempt();
  // A ref, because a scanner reports the same code many times before the next render.
  const occupied = useRef(false);
  const [trouble, setTrouble] = useState<Trouble>();

  const dropRetaken = async (mealId: string) => {
    const meal = await diary.meals.byId(mealId);
    if (meal?.items.length === 0) await deleteMeal(diary, mealId);
  };

  const store = async (jpeg: string) => {
    const request = { mealType, barcode, hint: barcode && LABEL_HINT };
    const { mealId, settled } = await sender.start(jpeg, { eatenAt: timestampOn(date, new Date()), request });
    void attempt(() => settled);
    if (replaces) void attempt(() => dropRetaken(replaces));
    if (navigation.isFocused()) navigation.replace('Review', { mealId });
  };

  const capture = async (source: () => Promise<string | undefined>) => {
    if (occupied.current) return;
    occupied.current = true;
    const jpeg = await source().catch(() => setTrouble({ message: photo.capture.unreadable }));
    if (jpeg)
      await store(jpeg).catch((error: Error) =>
        setTrouble({ message: common.failed(error.message), unstored: jpeg }),
      );
    occupied.current = false;
  };

  const onCode = (text: string) => {
    const [server, scanned] = [readPairingLink(text), toGtin(text)];
    if (occupied.current || !(server || scanned)) return;
    occupied.current = true;
    haptics.success();
    if (server) navigation.replace('Pair', server);
    else if (scanned) navigation.replace('Product', { barcode: scanned, date, mealType });
  };

  return {
    trouble,
    capture,
    forLabel: barcode !== undefined,
    // The label of an unknown product lies beside the barcode that led here.
    onCode: barcode === undefined ? onCode : undefined,
    enterManually: () => navigation.replace('FoodSearch', { date, mealType }),
  };
}
