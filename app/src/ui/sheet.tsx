import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../i18n/locale';
import { useReducedMotion } from '../platform/reduced-motion';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { column, space, useColors } from './theme';
import { ToastHost } from './toast-host';
import { useToast } from './toast-store';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A small task that rises from the bottom, above the keyboard. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const t = useMessages();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The screen's own toast lies under the scrim, so one raised from here, such as a failed save, is repeated on top.
  const { toast } = useToast();
  const [earlierToast] = useState(toast);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { backgroundColor: colors.scrim }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + space.lg }]}
        />
        {toast !== earlierToast && <ToastHost />}
        <View style={[styles.sheet, { backgroundColor: colors.ground, borderColor: colors.line }]}>
          <Row style={styles.header}>
            <Text variant="heading" level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t.common.close} onPress={onClose} fill="panel" />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  outside: { flexGrow: 1 },
  sheet: { ...column, flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28, borderTopWidth: 1 },
  header: { padding: space.lg, paddingBottom: space.sm },
  title: { flex: 1 },
  body: { paddingHorizontal: space.lg, gap: space.lg },
});
