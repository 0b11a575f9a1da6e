import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../i18n/locale';
import { IconButton } from './button';
import { TextField, type TextFieldProps } from './text-field';
import { space } from './theme';

const MAX_QUERY_LENGTH = 2000;

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(field: SearchFieldProps) {
  const t = useMessages();
  const clear = (
    <View style={styles.clear}>
      <IconButton
        icon={X}
        color="muted"
        label={t.logging.clearSearch}
        onPress={() => field.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      hideLabel
      icon={Search}
      placeholder={field.label}
      autoCapitalize="none"
      autoComplete="off"
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={field.value !== '' && clear}
      {...field}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } });
