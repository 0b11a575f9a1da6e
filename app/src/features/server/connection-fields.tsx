import { problemOf, type ServerConnection } from '@tracker/core/pairing/server-connection';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useMessages } from '../../i18n/locale';
import { IconButton } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { TextField, type TextFieldProps } from '../../ui/text-field';

interface FieldsProps {
  control: Control<ServerConnection>;
  onEdit: () => void;
}

function Field({
  control,
  name,
  onEdit,
  ...props
}: FieldsProps & TextFieldProps & { name: keyof ServerConnection }) {
  const t = useMessages().server;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onEdit();
      }}
      error={fieldState.error && t.problems[problemOf(fieldState.error.message)]}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

export function ConnectionFields(props: FieldsProps) {
  const t = useMessages().server;
  const [revealed, setRevealed] = useState(false);
  return (
    <Stack gap="lg">
      <Field {...props} name="url" label={t.address} placeholder="192.168.1.20:8787" inputMode="url" />
      <Field
        {...props}
        name="token"
        label={t.token}
        placeholder={t.tokenPlaceholder}
        secureTextEntry={!revealed}
        trailing={
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? t.hideToken : t.showToken}
            color="muted"
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
    </Stack>
  );
}
