import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useMessages } from '../i18n/locale';
import { Row } from './layout';
import { Text } from './text';
import { column, floating, radius, space, useColors } from './theme';
import { hideToast, useToast } from './toast-store';
import { Touchable } from './touchable';
import { useAttempt } from './use-action';

export function ToastHost() {
  const t = useMessages();
  const colors = useColors();
  const attempt = useAttempt();
  const { toast, until } = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, until - Date.now());
    return () => clearTimeout(timer);
  }, [toast, until]);

  const undo = toast?.undo;
  return (
    <View role="status" style={styles.host}>
      {toast && (
        <Row style={[styles.toast, { backgroundColor: colors.ink }]}>
          <Text variant="label" color="ground" style={styles.message}>
            {toast.message}
          </Text>
          {undo && (
            <Touchable
              label={t.common.undo}
              style={styles.undo}
              onPress={() => {
                hideToast();
                void attempt(undo);
              }}
            >
              <Text variant="strong" color="actionTint">
                {t.common.undo}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...column, paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  toast: {
    ...floating,
    borderRadius: radius.md,
    marginBottom: space.md,
    paddingLeft: space.lg,
    minHeight: 48,
  },
  message: { flex: 1, paddingVertical: space.sm, paddingRight: space.sm },
  undo: { paddingHorizontal: space.lg },
});
