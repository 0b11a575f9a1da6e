import type { SkippedRow } from '@tracker/core/import/read-export';
import { isUnreadable } from '@tracker/core/import/summary';
import { useFormat, useMessages } from '../../i18n/locale';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

const ROWS_LISTED = 5;

/** Counts what is left out on purpose, and points to the rows that could not be read. */
export function LeftOutRows({ skipped }: { skipped: readonly SkippedRow[] }) {
  const t = useMessages().importing;
  const format = useFormat();
  const unreadable = skipped.filter(isUnreadable);
  const onPurpose = (['deleted', 'exercise'] as const)
    .map((reason) => ({ reason, count: skipped.filter((row) => row.reason === reason).length }))
    .filter(({ count }) => count > 0);
  return (
    <Section title={t.leftOut(skipped.length)}>
      <List>
        {onPurpose.map(({ reason, count }) => (
          <ListRow key={reason} title={t.skipReasons[reason]('')} value={format.number(count)} />
        ))}
        {unreadable.slice(0, ROWS_LISTED).map(({ file, row, reason, value = '' }, at) => (
          <ListRow key={at} title={t.skipReasons[reason](value)} detail={t.row(row, file)} />
        ))}
      </List>
      {unreadable.length > ROWS_LISTED && (
        <Text color="muted">{t.more(unreadable.length - ROWS_LISTED)}</Text>
      )}
    </Section>
  );
}
