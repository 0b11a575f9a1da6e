import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import { useMessages } from '../i18n/locale';
import { useColors } from './theme';
import { Touchable } from './touchable';
import { useAttempt } from './use-action';

interface FavouriteButtonProps {
  name: string;
  favourite: boolean;
  onChange: (favourite: boolean) => unknown;
}

export function FavouriteButton({ name, favourite, onChange }: FavouriteButtonProps) {
  const t = useMessages().logging;
  const colors = useColors();
  const attempt = useAttempt();
  return (
    <Touchable
      label={favourite ? t.unfavourite(name) : t.favourite(name)}
      onPress={() => attempt(() => onChange(!favourite))}
      style={styles.button}
    >
      <Star
        aria-hidden
        size={22}
        color={favourite ? colors.action : colors.muted}
        fill={favourite ? colors.action : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
