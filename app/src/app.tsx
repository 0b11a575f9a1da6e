import { useFonts } from 'expo-font';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppRoot } from './app-root';
import { openAppDiary } from './data/app-diary';
import { DiaryProvider } from './data/diary-provider';
import { DiaryGate } from './features/backup/diary-gate';
import { ErrorBoundary } from './ui/error-boundary';
import { fontFiles } from './ui/fonts';
import { Splash } from './ui/splash';

export function App() {
  // The diary opens meanwhile. Without the fonts, the system's will do.
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <SafeAreaProvider>
      <ErrorBoundary>
        <DiaryProvider open={openAppDiary} Gate={DiaryGate} loading={<Splash />}>
          {fontsLoaded || fontError ? <AppRoot /> : <Splash />}
        </DiaryProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
