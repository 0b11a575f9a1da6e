import { zodResolver } from '@hookform/resolvers/zod';
import { TARGET_RANGES, type Targets, targetsSchema } from '@tracker/core/goals/goal';
import { kcalFromMacros } from '@tracker/core/nutrition/nutrients';
import Calculator from 'lucide-react-native/icons/calculator';
import { useForm, useWatch } from 'react-hook-form';
import { setTargets } from '../../data/actions/set-targets';
import { useDiary } from '../../data/diary-context';
import { useTargets } from '../../data/use-targets';
import { useFormat, useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { useDiscardGuard } from '../../ui/discard-guard';
import { FormMeasure } from '../../ui/form-measure';
import { Row, Stack } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { MACROS } from '../../ui/macro-line';
import { useVolumeMeasure } from '../../ui/measure-field';
import { Screen } from '../../ui/screen';
import { Splash } from '../../ui/splash';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast-store';
import { useShareOfRow } from '../../ui/use-share-of-row';

const resolver = zodResolver(targetsSchema);

export function TargetsScreen() {
  const targets = useTargets();
  return targets ? <TargetsForm targets={targetsSchema.parse(targets)} /> : <Splash />;
}

function TargetsForm({ targets }: { targets: Targets }) {
  const share = useShareOfRow(100);
  const { settings, common, today } = useMessages();
  const t = settings.targets;
  const format = useFormat();
  const navigation = useAppNavigation();
  const diary = useDiary();
  const water = useVolumeMeasure(TARGET_RANGES.waterMl);
  const { control, handleSubmit, formState } = useForm({ resolver, values: targets });
  const { guard, release } = useDiscardGuard(formState.isDirty);
  const macroKcal = kcalFromMacros(useWatch({ control }));
  const whole = { control, inputMode: 'numeric' } as const;

  const save = handleSubmit(async (chosen) => {
    await setTargets(diary, chosen);
    showToast({ message: t.saved });
    release();
    navigation.goBack();
  });

  return (
    <Screen title={t.title} footer={<Button label={common.save} onPress={save} />}>
      <Stack gap="lg">
        <FormMeasure
          {...whole}
          name="kcal"
          label={common.nutrient.kcal}
          measure={{ range: TARGET_RANGES.kcal, unit: common.units.kcal, toStored: Math.round }}
        />
        <Stack gap="sm">
          <Row wrap align="flex-start">
            {MACROS.map(({ key }) => (
              <FormMeasure
                {...whole}
                key={key}
                name={key}
                style={share}
                label={common.nutrient[key]}
                measure={{ range: TARGET_RANGES[key], unit: common.units.g, toStored: Math.round }}
              />
            ))}
          </Row>
          <Text variant="caption" color="muted">
            {t.macroEnergy(format.kcal(Number.isNaN(macroKcal) ? undefined : macroKcal))}
          </Text>
        </Stack>
        <FormMeasure control={control} name="waterMl" label={today.water.title} measure={water} />
        <Text variant="caption" color="muted">
          {t.fromToday}
        </Text>
      </Stack>
      <List panel>
        <ListRow icon={Calculator} title={t.calculate} onPress={() => navigation.navigate('Calculator')} />
      </List>
      {guard}
    </Screen>
  );
}
