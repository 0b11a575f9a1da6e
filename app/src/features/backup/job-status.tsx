import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import type { Job } from './use-job';

/** Not a sheet, because iOS will not show its share sheet or a second modal while one is closing. */
export function JobStatus({ job: { title, percent, cancel } }: { job: Job }) {
  const t = useMessages();
  return (
    <Row gap="lg">
      <Stack grow gap="sm">
        <Text variant="label" role="status">
          {title}
        </Text>
        <ProgressBar label={title} share={(percent ?? 0) / 100} />
      </Stack>
      <Button
        compact
        variant="plain"
        label={t.common.cancel}
        disabled={percent === undefined}
        onPress={cancel}
      />
    </Row>
  );
}
