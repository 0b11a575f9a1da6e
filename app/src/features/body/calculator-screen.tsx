import { zodResolver } from '@hookform/resolvers/zod';
import { CM_PER_INCH } from '@tracker/core/body/body-units';
import { calculateTargets } from '@tracker/core/body/calculate-targets';
import { AGE_YEARS, HEIGHT_CM, profileSchema } from '@tracker/core/body/profile';
import { weightEntrySchema } from '@tracker/core/body/weight-entry';
import { toLocalDate } from '@tracker/core/time/local-time';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { logWeight } from '../../data/actions/log-weight';
import { setTargets } from '../../data/actions/set-targets';
import { useDiary, useSettings } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { useDiscardGuard } from '../../ui/discard-guard';
import { FormMeasure } from '../../ui/form-measure';
import { Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { LabelledChoice } from '../../ui/segmented';
import { Splash } from '../../ui/splash';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast-store';
import { useAttempt } from '../../ui/use-action';
import { CalculatedTargets } from './calculated-targets';
import { useWeightMeasure } from './use-weight-measure';
import { useShareOfRow } from '../../ui/use-share-of-row';

const formSchema = profileSchema.extend({ kg: weightEntrySchema.shape.kg });
const resolver = zodResolver(formSchema);
const INCHES = {
  toShown: (cm: number) => cm / CM_PER_INCH,
  toStored: (inches: number) => inches * CM_PER_INCH,
};

export function CalculatorScreen() {
  const weights = useLive(useDiary().weights.all());
  return weights ? <Calculator lastKg={weights.at(-1)?.kg} /> : <Splash />;
}

function Calculator({ lastKg }: { lastKg?: number }) {
  const share = useShareOfRow(104);
  const { body, settings, common } = useMessages();
  const t = body.calculator;
  const navigation = useAppNavigation();
  const diary = useDiary();
  const attempt = useAttempt();
  const { profile, weightUnit } = useSettings();
  const { control, handleSubmit, setValue, formState } = useForm<z.infer<typeof formSchema>>({
    resolver,
    defaultValues: { sex: 'unstated', activity: 'light', aim: 'maintain', ...profile, kg: lastKg },
  });
  const { guard, release } = useDiscardGuard(formState.isDirty);
  const values = useWatch({ control });
  const { sex, aim, activity = 'light' } = values;
  const complete = formSchema.safeParse(values).data;

  const save = handleSubmit(async ({ kg, ...chosen }) => {
    await diary.settings.update({ profile: chosen });
    if (kg !== lastKg) await logWeight(diary, toLocalDate(new Date()), kg);
    await setTargets(diary, calculateTargets(chosen, kg));
    showToast({ message: settings.targets.saved });
    release();
    navigation.goBack();
  });

  return (
    <Screen title={t.title} footer={<Button label={t.use} onPress={save} />}>
      <Stack gap="lg">
        <LabelledChoice
          label={t.sex}
          values={profileSchema.shape.sex.options}
          names={t.sexes}
          value={sex}
          onChange={(value) => setValue('sex', value)}
        />
        <LabelledChoice
          label={t.units}
          values={['kg', 'lb']}
          names={{
            kg: `${t.heightUnit.kg}, ${common.units.kg}`,
            lb: `${t.heightUnit.lb}, ${common.units.lb}`,
          }}
          value={weightUnit}
          onChange={(unit) => attempt(() => diary.settings.update({ weightUnit: unit }))}
        />
        <Row key={weightUnit} wrap align="flex-start">
          <FormMeasure
            control={control}
            name="age"
            style={share}
            label={t.age}
            inputMode="numeric"
            measure={{ range: AGE_YEARS, unit: t.years, toStored: Math.floor }}
          />
          <FormMeasure
            control={control}
            name="heightCm"
            style={share}
            label={t.height}
            measure={{ range: HEIGHT_CM, unit: t.heightUnit[weightUnit], ...(weightUnit === 'lb' && INCHES) }}
          />
          <FormMeasure
            control={control}
            name="kg"
            style={share}
            label={body.weight.title}
            measure={useWeightMeasure()}
          />
        </Row>
        <Stack gap="xs">
          <LabelledChoice
            label={t.activity}
            values={profileSchema.shape.activity.options}
            names={t.activities}
            value={activity}
            onChange={(value) => setValue('activity', value)}
          />
          <Text variant="caption" color="muted">
            {t.activityDetail[activity]}
          </Text>
        </Stack>
        <LabelledChoice
          label={t.aim}
          values={profileSchema.shape.aim.options}
          names={t.aims}
          value={aim}
          onChange={(value) => setValue('aim', value)}
        />
        {complete && <CalculatedTargets profile={complete} kg={complete.kg} />}
        <Text variant="caption" color="muted">
          {t.caveat}
        </Text>
      </Stack>
      {guard}
    </Screen>
  );
}
