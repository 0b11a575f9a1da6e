import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../i18n/locale';
import type { HeaderProps } from './awning';
import { IconButton } from './button';
import { Row, Stack } from './layout';
import { Text } from './text';
import { column, space } from './theme';

/** The header of a screen that opens on top of the tabs. */
export function Header({ title, subtitle, actions, modal }: HeaderProps & { modal: boolean }) {
  const t = useMessages();
  // Absent on the screens shown before the diary has opened.
  const navigation = use(NavigationContext);
  return (
    <Row gap="md" style={[styles.header, { marginTop: useSafeAreaInsets().top }]}>
      {navigation && (
        <IconButton
          icon={modal ? X : ChevronLeft}
          label={modal ? t.common.close : t.common.back}
          fill="panel"
          onPress={() => navigation.goBack()}
        />
      )}
      <Stack grow>
        <Text variant="heading" level={1} numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {actions && <Row gap="xs">{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...column, minHeight: 64, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
