import { NavigationContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use, useSyncExternalStore } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Awning, type HeaderProps } from './awning';
import { Header } from './header';
import { Stack } from './layout';
import { column, space, useColors } from './theme';
import { ToastHost } from './toast-host';

interface ScreenProps extends HeaderProps {
  /** A tab hangs under the awning, a page has a back button and a modal a close button. */
  kind?: 'tab' | 'page' | 'modal';
  /** False when the content scrolls by itself; give such a list `screenContent`. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard: the place for Save. */
  footer?: ReactNode;
  /** Floats over the bottom of the content. */
  floating?: ReactNode;
  children: ReactNode;
}

export const screenContent = {
  ...column,
  paddingHorizontal: space.lg,
  paddingTop: space.sm,
  paddingBottom: space.xxl,
};
export const tabContent = { ...screenContent, paddingTop: space.xxl };

/** Like `useIsFocused`, but also for the screens shown before there is a navigator. */
function useIsInFront() {
  const navigation = use(NavigationContext);
  const subscribe = (notify: () => void) => {
    const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
    return () => stops.forEach((stop) => stop?.());
  };
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

export function Screen({ kind = 'page', scroll = true, footer, floating, children, ...header }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const inFront = useIsInFront();
  const isTab = kind === 'tab';
  return (
    <View
      role="main"
      style={[styles.fill, { backgroundColor: colors.ground, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      {inFront && <StatusBar style={isTab ? 'light' : 'auto'} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {isTab ? <Awning {...header} /> : <Header {...header} modal={kind === 'modal'} />}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
              contentContainerStyle={[
                isTab ? tabContent : screenContent,
                styles.content,
                !!floating && styles.underFloating,
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <View style={styles.overlay}>
            {inFront && <ToastHost />}
            {floating}
          </View>
        </View>
        {footer && (
          <View style={[styles.footer, { borderColor: colors.line }]}>
            <Stack gap="sm" style={styles.footerContent}>
              {footer}
            </Stack>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: space.xl },
  underFloating: { paddingBottom: 104 },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1 },
  footerContent: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md },
});
