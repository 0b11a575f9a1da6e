import { DarkTheme, DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import type { RecognitionService } from '@tracker/core/recognition/contract';
import { useEffect, useState } from 'react';
import { useSettings } from './data/diary-context';
import { RecognitionProvider } from './data/recognition/recognition-provider';
import { ReminderScheduler } from './features/reminders/reminder-scheduler';
import { DraftQueue } from './features/review/draft-queue';
import { createLocale, LocaleContext } from './i18n/locale';
import { linking } from './navigation/linking';
import { QuickActions } from './navigation/quick-actions';
import { RootNavigator } from './navigation/root-navigator';
import { declareLanguage } from './platform/page-language';
import { useColors, useIsDark } from './ui/theme';

interface AppRootProps {
  /** Tests start on another screen, or bring their own recogniser. */
  initialState?: InitialState;
  recognition?: RecognitionService;
}

/** Everything that needs an open diary. */
export function AppRoot({ initialState, recognition }: AppRootProps) {
  const { language, volumeUnit } = useSettings();
  const locale = createLocale(language, volumeUnit);
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: useColors().ground } };
  const [canNavigate, setCanNavigate] = useState(false);
  useEffect(() => declareLanguage(locale.language), [locale.language]);
  return (
    <LocaleContext value={locale}>
      <RecognitionProvider service={recognition}>
        <DraftQueue />
        <ReminderScheduler />
        <NavigationContainer
          theme={theme}
          linking={linking}
          initialState={initialState}
          onReady={() => setCanNavigate(true)}
          documentTitle={{ formatter: () => locale.messages.common.appName }}
        >
          <RootNavigator />
          {canNavigate && <QuickActions />}
        </NavigationContainer>
      </RecognitionProvider>
    </LocaleContext>
  );
}
