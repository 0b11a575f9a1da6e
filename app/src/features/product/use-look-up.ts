import type { ProductDraft } from '@tracker/core/labels/label-fields';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSettings } from '../../data/diary-context';
import { type LookUp, lookUpProduct } from '../../data/open-food-facts';
import { useLocale } from '../../i18n/locale';
import { USER_AGENT_HEADERS } from '../../platform/user-agent';

/** The barcode leaves the device only on a tap, or if the user has allowed it for good in Settings. */
export function useLookUp(barcode: string, onFound: (draft: ProductDraft) => void) {
  const { language } = useLocale();
  const [attempts, setAttempts] = useState(useSettings().openFoodFacts ? 1 : 0);
  const [answer, setAnswer] = useState<LookUp>();
  const settle = useEffectEvent((result: LookUp) =>
    result.outcome === 'found' ? onFound(result.draft) : setAnswer(result),
  );

  useEffect(() => {
    if (attempts === 0) return;
    let isWanted = true;
    void lookUpProduct(barcode, { language, headers: USER_AGENT_HEADERS }).then(
      (result) => isWanted && settle(result),
    );
    return () => {
      isWanted = false;
    };
  }, [attempts, barcode, language]);

  return {
    isAsking: attempts > 0 && !answer,
    failure: answer?.outcome === 'found' ? undefined : answer?.outcome,
    ask: () => {
      setAnswer(undefined);
      setAttempts(attempts + 1);
    },
  };
}
