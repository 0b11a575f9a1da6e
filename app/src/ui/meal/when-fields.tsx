import type { Meal } from '@tracker/core/meals/meal';
import { mealTypeSchema } from '@tracker/core/meals/meal-time';
import { movedTo } from '@tracker/core/meals/new-meal';
import { clockTimeOf, momentAt, toTimestamp } from '@tracker/core/time/local-time';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { DateTimeField } from '../date-time-field';
import { Row, Section } from '../layout';
import { Segmented } from '../segmented';

export function WhenFields({ meal, onChange }: { meal: Meal; onChange: (meal: Meal) => void }) {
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
          style={styles.field}
        />
        <DateTimeField
          hideLabel
          mode="time"
          label={common.time}
          value={clock}
          onChange={(time) => move(meal.localDate, time)}
          style={styles.field}
        />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 160 } });
