import { type Findings, knownFood } from '@tracker/core/logging/find-foods';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { Button, IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Row, Stack } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { space } from '../../ui/theme';
import type { Finder } from './use-finder';
import { useFoodDetail } from './use-food-detail';

/** What a typed or dictated meal was taken to mean. Each food opens to the others it could have been. */
export function PhrasePanel({ finder, phrase }: { finder: Finder; phrase: Findings['phrase'] }) {
  const t = useMessages().logging.search;
  return (
    <Stack gap="sm">
      <List panel>
        {phrase.map((part, index) => (
          <PhrasePart key={index} finder={finder} part={part} />
        ))}
      </List>
      {phrase.some((part) => part.food) && (
        <Button
          compact
          variant="secondary"
          label={t.editAmounts}
          onPress={() => finder.takeTyped().review()}
        />
      )}
    </Stack>
  );
}

function PhrasePart({ finder, part }: { finder: Finder; part: Findings['phrase'][number] }) {
  const t = useMessages().logging.search;
  const detailOf = useFoodDetail();
  const [open, setOpen] = useState(false);
  const [understood, food] = [part.food, finder.foodOf(part)];
  if (!understood || !food)
    return <ListRow icon={CircleAlert} color="caution" title={part.text} detail={t.notUnderstood} />;

  const others = [understood, ...part.alternatives].filter(({ foodRef }) => foodRef !== food.foodRef);
  return (
    <Stack>
      <ListRow
        title={food.name}
        detail={detailOf(knownFood(food, finder.pantry), part.stated ? part.grams : undefined)}
        trailing={
          others.length > 0 && (
            <IconButton
              icon={open ? ChevronUp : ChevronDown}
              color="muted"
              label={t.otherThan(food.name)}
              onPress={() => setOpen(!open)}
            />
          )
        }
      />
      {open && (
        <Row wrap style={styles.others}>
          {others.map((other) => (
            <Chip
              key={other.foodRef}
              label={other.name}
              onPress={() => {
                finder.swap(understood, other);
                setOpen(false);
              }}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ others: { rowGap: 0, marginBottom: space.sm } });
