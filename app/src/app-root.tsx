import { DarkTheme, DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { useSettings } from './data/diary-context';
import { createLocale, LocaleContext } from './i18n/locale';
import { linking } from './navigation/linking';
import { RootNavigator } from './navigation/root-navigator';
import { useColors, useIsDark } from './ui/theme';

/** Everything that needs an open diary. */
export function AppRoot({ initialState }: { initialState?: InitialState }) {
  const { language, volumeUnit } = useSettings();
  const locale = createLocale(language, volumeUnit);
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: useColors().ground } };
  return (
    <LocaleContext value={locale}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        initialState={initialState}
        documentTitle={{ formatter: () => locale.messages.common.appName }}
      >
        <RootNavigator />
      </NavigationContainer>
    </LocaleContext>
  );
}
