import { type Findings, knownFood } from '@tracker/core/logging/find-foods';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { Stack } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { space } from '../../ui/theme';
import type { Finder } from './use-finder';
import { useFoodDetail } from './use-food-detail';

const SHOWN_ALTERNATIVES = 3;

/** What a typed or dictated meal was taken to mean, with each food one tap from its neighbours. */
export function PhrasePanel({ finder, phrase }: { finder: Finder; phrase: Findings['phrase'] }) {
  const t = useMessages().logging.search;
  return (
    <Stack gap="sm">
      <List panel>
        {phrase.map((part, index) => (
          <PhrasePart key={index} finder={finder} part={part} />
        ))}
      </List>
      <Button compact variant="secondary" label={t.addAll} onPress={() => finder.takeTyped().review()} />
    </Stack>
  );
}

function PhrasePart({ finder, part }: { finder: Finder; part: Findings['phrase'][number] }) {
  const t = useMessages().logging.search;
  const detailOf = useFoodDetail();
  const [understood, food] = [part.food, finder.foodOf(part)];
  if (!understood || !food)
    return <ListRow icon={CircleAlert} color="caution" title={part.text} detail={t.notFound} />;

  const others = [understood, ...part.alternatives]
    .filter(({ foodRef }) => foodRef !== food.foodRef)
    .slice(0, SHOWN_ALTERNATIVES);
  return (
    <Stack>
      <ListRow
        title={food.name}
        detail={detailOf(knownFood(food, finder.pantry), part.stated ? part.grams : undefined)}
      />
      {others.length > 0 && (
        <Stack style={styles.others}>
          <ChipRow>
            {others.map((other) => (
              <Chip
                key={other.foodRef}
                label={other.name}
                spokenLabel={t.useInstead(other.name, food.name)}
                onPress={() => finder.swap(understood, other)}
              />
            ))}
          </ChipRow>
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ others: { marginTop: -space.xs, marginBottom: space.sm } });
