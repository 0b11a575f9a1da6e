import type { EnergyDoubt } from '@tracker/core/logging/custom-food';
import { useLocale } from '../../i18n/locale';
import { Button } from '../button';
import { Row } from '../layout';
import { Notice } from '../notice';

interface EnergyQuestionProps {
  typed: number | undefined;
  doubt: EnergyDoubt;
  onUse: (kcal: number) => void;
  /** Absent when the typed energy is impossible, and not just odd. */
  onKeep?: () => unknown;
}

export function EnergyQuestion({ typed, doubt, onUse, onKeep }: EnergyQuestionProps) {
  const { messages, format } = useLocale();
  const t = messages.logging.customFood;
  const meant = format.kcal(doubt.kcal);
  return (
    <Notice tone="caution" message={t.doubts[doubt.cause](meant)}>
      <Row wrap>
        <Button compact label={t.use(meant)} onPress={() => onUse(doubt.kcal)} />
        {onKeep && <Button compact variant="plain" label={t.keep(format.kcal(typed))} onPress={onKeep} />}
      </Row>
    </Notice>
  );
}
