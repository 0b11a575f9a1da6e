import { calculateTargets, isSafeToLose } from '@tracker/core/body/calculate-targets';
import type { Profile } from '@tracker/core/body/profile';
import { useFormat, useMessages } from '../../i18n/locale';
import { Panel, Row } from '../../ui/layout';
import { MacroLine } from '../../ui/macro-line';
import { Text } from '../../ui/text';

export function CalculatedTargets({ profile, kg }: { profile: Profile; kg: number }) {
  const { calculator: t } = useMessages().body;
  const format = useFormat();
  const targets = calculateTargets(profile, kg);
  return (
    <Panel gap="xs" role="status">
      <Text variant="label" color="muted">
        {t.result}
      </Text>
      <Text variant="title">{format.kcal(targets.kcal)}</Text>
      <Row wrap justify="space-between">
        <MacroLine nutrients={targets} />
        <Text variant="label" color="water">
          {format.volume(targets.waterMl)}
        </Text>
      </Row>
      {profile.aim === 'lose' && !isSafeToLose(profile, kg) && <Text variant="caption">{t.noDeficit}</Text>}
    </Panel>
  );
}
