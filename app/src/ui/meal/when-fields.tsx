import type { Meal } from '@tracker/core/meals/meal';
import { mealTypeSchema } from '@tracker/core/meals/meal-time';
import { movedTo } from '@tracker/core/meals/new-meal';
import { clockTimeOf, momentAt, toTimestamp } from '@tracker/core/time/local-time';
import { useMessages } from '../../i18n/locale';
import { DateTimeField } from '../date-time-field';
import { Row, Section } from '../layout';
import { Segmented } from '../segmented';
import { useShareOfRow } from '../use-share-of-row';

export function WhenFields({ meal, onChange }: { meal: Meal; onChange: (meal: Meal) => void }) {
  const share = useShareOfRow(160);
  const { common, photo } = useMessages();
  const clock = clockTimeOf(meal.eatenAt);
  const move = (date: string, time: string) => onChange(movedTo(meal, toTimestamp(momentAt(date, time))));
  return (
    <Section title={photo.meal.when}>
      <Segmented
        label={photo.meal.mealType}
        options={mealTypeSchema.options.map((value) => ({ value, label: common.mealType[value] }))}
        value={meal.mealType}
        onChange={(mealType) => onChange({ ...meal, mealType })}
      />
      <Row wrap>
        <DateTimeField
          hideLabel
          mode="date"
          label={common.date}
          value={meal.localDate}
          onChange={(date) => move(date, clock)}
          style={share}
        />
        <DateTimeField
          hideLabel
          mode="time"
          label={common.time}
          value={clock}
          onChange={(time) => move(meal.localDate, time)}
          style={share}
        />
      </Row>
    </Section>
  );
}
