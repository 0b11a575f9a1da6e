import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NAME_LENGTH } from '@tracker/core/meals/meal-item';
import { type Container, containerSchema } from '@tracker/core/settings/settings';
import { WATER_ENTRY_ML } from '@tracker/core/water/water-entry';
import Milk from 'lucide-react-native/icons/milk';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useDiary, useSettings } from '../../data/diary-context';
import { useFormat, useMessages } from '../../i18n/locale';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FormMeasure } from '../../ui/form-measure';
import { List, ListRow } from '../../ui/list-row';
import { useVolumeMeasure } from '../../ui/measure-field';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast-store';

const resolver = zodResolver(containerSchema);

export function ContainersScreen() {
  const { containers: t } = useMessages().settings;
  const format = useFormat();
  const diary = useDiary();
  const { containers } = useSettings();
  const [edited, setEdited] = useState<Partial<Container>>();

  const replace = (id: string, ...replacement: Container[]) =>
    diary.settings.update((current) => ({
      containers: [...current.containers.filter((other) => other.id !== id), ...replacement].sort(
        (a, b) => a.volumeMl - b.volumeMl,
      ),
    }));

  async function save(container: Container) {
    await replace(container.id, container);
    setEdited(undefined);
  }

  async function remove(container: Container) {
    await replace(container.id);
    showToast({ message: t.removed(container.name), undo: () => replace(container.id, container) });
  }

  return (
    <Screen
      title={t.title}
      footer={<Button icon={Plus} label={t.add} onPress={() => setEdited({ id: diary.newId(), name: '' })} />}
    >
      {containers.length === 0 && <EmptyState icon={Milk} title={t.emptyTitle} message={t.emptyMessage} />}
      <List>
        {containers.map((container) => (
          <ListRow
            key={container.id}
            icon={Milk}
            title={container.name}
            detail={format.volume(container.volumeMl)}
            onPress={() => setEdited(container)}
            trailing={
              <IconButton
                icon={Trash}
                color="muted"
                label={t.remove(container.name)}
                onPress={() => remove(container)}
              />
            }
          />
        ))}
      </List>
      {edited && <ContainerSheet container={edited} onSave={save} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}

interface ContainerSheetProps {
  container: Partial<Container>;
  onSave: (container: Container) => Promise<void>;
  onClose: () => void;
}

function ContainerSheet({ container, onSave, onClose }: ContainerSheetProps) {
  const { common, settings } = useMessages();
  const t = settings.containers;
  const { control, handleSubmit } = useForm<Container>({ resolver, defaultValues: container });
  return (
    <Sheet title={container.name || t.add} onClose={onClose}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            label={common.name}
            placeholder={t.placeholder}
            maxLength={MAX_NAME_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.invalid ? t.nameNeeded : undefined}
          />
        )}
      />
      <FormMeasure
        control={control}
        name="volumeMl"
        label={t.volume}
        measure={useVolumeMeasure(WATER_ENTRY_ML)}
      />
      <Button label={common.save} onPress={handleSubmit(onSave)} />
    </Sheet>
  );
}
