import { quickAddVolumes } from '@tracker/core/water/volume';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../data/diary-context';
import { useFormat, useMessages } from '../../i18n/locale';
import { IconButton } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAttempt } from '../../ui/use-action';
import { useLogWater } from '../../ui/use-log-water';
import { CustomWaterSheet } from './custom-water-sheet';

export function WaterButtons({ date }: { date?: string }) {
  const { water: t } = useMessages().today;
  const format = useFormat();
  const colors = useColors();
  const { volumeUnit, containers } = useSettings();
  const attempt = useAttempt();
  const logWater = useLogWater();
  const [asksAmount, setAsksAmount] = useState(false);

  // Not a Button, which would ignore a quick second glass.
  const pour = (key: string | number, volumeMl: number, text: string, spoken: string) => (
    <Touchable
      key={key}
      label={t.add(spoken)}
      style={[styles.button, { backgroundColor: colors.ground }]}
      onPress={() => attempt(() => logWater(volumeMl, { date }))}
    >
      <Text variant="strong" color="water" align="center" numberOfLines={1}>
        {text}
      </Text>
    </Touchable>
  );

  return (
    <Stack gap="sm" style={styles.frame}>
      <Row wrap>
        {quickAddVolumes(volumeUnit).map((ml) =>
          pour(ml, ml, `+${format.volumeNumber(ml)}`, format.volume(ml)),
        )}
        <IconButton
          icon={Ellipsis}
          color="water"
          fill="ground"
          label={t.custom}
          onPress={() => setAsksAmount(true)}
        />
      </Row>
      {containers.length > 0 && (
        <Row wrap>
          {containers.map(({ id, name, volumeMl }) =>
            pour(id, volumeMl, `+ ${name}`, `${name}, ${format.volume(volumeMl)}`),
          )}
        </Row>
      )}
      {asksAmount && <CustomWaterSheet date={date} onClose={() => setAsksAmount(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: space.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm, borderRadius: radius.pill },
});
