import { dateRangeOf } from '@tracker/core/import/plan-import';
import type { Answers } from '@tracker/core/import/questions';
import { summarize } from '@tracker/core/import/summary';
import Check from 'lucide-react-native/icons/check';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Scale from 'lucide-react-native/icons/scale';
import Utensils from 'lucide-react-native/icons/utensils';
import { sizeOf } from '../../data/actions/import-diary';
import { useFormat, useMessages } from '../../i18n/locale';
import { Section, Stack } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { APP_NAMES } from './app-names';
import { LeftOutRows } from './left-out-rows';
import { QuestionField } from './question-field';
import type { Preview } from './use-import';

export const isAnswered = ({ read, answers }: Preview) => read.questions.every(({ topic }) => answers[topic]);

export function ImportPreview({
  preview,
  onAnswer,
}: {
  preview: Preview;
  onAnswer: (given: Answers) => void;
}) {
  const t = useMessages().importing;
  const { read, plan, answers, sharedDays, stoppedBy } = preview;
  return (
    <>
      {stoppedBy && <Notice tone="danger" title={t.stopped} message={t.stoppedAdvice(stoppedBy)} />}
      <Headline preview={preview} />
      {read.questions.map((question) => (
        <QuestionField key={question.topic} question={question} answers={answers} onAnswer={onAnswer} />
      ))}
      {sizeOf(plan) > 0 ? (
        <Additions preview={preview} />
      ) : (
        plan.duplicates > 0 && <Notice message={t.nothingNew} />
      )}
      {sharedDays > 0 && !stoppedBy && <Notice tone="caution" message={t.sharedDays(sharedDays)} />}
      {read.skipped.length > 0 && <LeftOutRows skipped={read.skipped} />}
    </>
  );
}

function Headline({ preview: { read, fileName, answers } }: { preview: Preview }) {
  const t = useMessages().importing;
  const format = useFormat();
  const { firstDate, lastDate } = dateRangeOf(read);
  const areDatesSure =
    firstDate !== '' && (!!answers.dateOrder || read.questions.every(({ topic }) => topic !== 'dateOrder'));
  return (
    <Stack gap="xs">
      <Text variant="strong" color="action">
        {APP_NAMES[read.format]}
      </Text>
      <Text variant="figure">{t.days(summarize(read).days)}</Text>
      {areDatesSure && (
        <Text>
          {[...new Set([firstDate, lastDate])].map((date) => format.date(date, 'withYear')).join(' – ')}
        </Text>
      )}
      <Text variant="caption" color="muted" numberOfLines={2}>
        {fileName}
      </Text>
    </Stack>
  );
}

function Additions({ preview: { plan } }: { preview: Preview }) {
  const t = useMessages().importing;
  const format = useFormat();
  const energies = plan.meals.flat().map(({ totals }) => totals.kcal);
  const unknown = energies.filter((kcal) => kcal === undefined).length;
  const days = new Set(plan.meals.map(([{ date }]) => date)).size;
  const perDay = energies.reduce((sum: number, kcal = 0) => sum + kcal, 0) / days;
  const energy = [t.perDay(format.kcal(perDay)), unknown > 0 && t.withoutEnergy(unknown)]
    .filter(Boolean)
    .join(' · ');
  const rows = [
    { icon: Utensils, title: t.meals, count: plan.meals.length, detail: energy },
    { icon: GlassWater, title: t.water, count: plan.water.length },
    { icon: Scale, title: t.weights, count: plan.weights.length },
    { icon: Check, title: t.duplicates, count: plan.duplicates },
  ];
  return (
    <Section title={t.willAdd}>
      <List>
        {rows.map(
          ({ count, ...row }) =>
            count > 0 && <ListRow key={row.title} {...row} value={format.number(count)} />,
        )}
      </List>
    </Section>
  );
}
