import { readDate } from '@tracker/core/import/dates';
import { type Answers, CHOICES, type Question, type Topic } from '@tracker/core/import/questions';
import { parseDecimal } from '@tracker/core/text/decimal';
import { useFormat, useMessages } from '../../i18n/locale';
import { Panel } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';

type Choice = NonNullable<Answers[Topic]>;

interface QuestionFieldProps {
  question: Question;
  answers: Answers;
  onAnswer: (given: Answers) => void;
}

/** Shows what the example would mean under each answer, so nobody needs to know what "day first" is. */
export function QuestionField({ question: { topic, example }, answers, onAnswer }: QuestionFieldProps) {
  const t = useMessages();
  const format = useFormat();
  const label = t.importing.questions[topic](example);

  function meaning(choice: Choice) {
    if (choice === 'day-first' || choice === 'month-first')
      return format.date(readDate(example, choice === 'day-first')!, 'withYear');
    if (choice === 'point' || choice === 'comma')
      return format.number(parseDecimal(example, choice === 'point' ? '.' : ',')!, 3);
    return t.common.units[choice];
  }

  return (
    <Panel color="actionTint">
      <Text variant="strong">{label}</Text>
      <Segmented<Choice>
        label={label}
        options={CHOICES[topic].map((value) => ({ value, label: meaning(value) }))}
        value={answers[topic]}
        onChange={(value) => onAnswer({ [topic]: value })}
      />
    </Panel>
  );
}
