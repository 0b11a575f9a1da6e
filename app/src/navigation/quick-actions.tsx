import { glassMl } from '@tracker/core/water/volume';
import * as System from 'expo-quick-actions';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '../i18n/locale';
import { useAttempt } from '../ui/use-action';
import { useLogWater } from '../ui/use-log-water';
import { useAppNavigation } from './routes';

// The action that launched the app stays set, and must be taken only once.
const taken = new WeakSet<System.Action>();

const symbol = (name: string) => (Platform.OS === 'ios' ? `symbol:${name}` : undefined);

/** The menu on the home-screen icon. Mount it once the navigator is ready. */
export function QuickActions() {
  const { messages, format, volumeUnit } = useLocale();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const logWater = useLogWater();
  const glass = glassMl(volumeUnit);

  useEffect(() => {
    void System.setItems([
      { id: 'photo', title: messages.today.takePhoto, icon: symbol('camera') },
      { id: 'manual', title: messages.today.addManually, icon: symbol('magnifyingglass') },
      { id: 'water', title: messages.today.water.add(format.volume(glass)), icon: symbol('drop') },
    ]);
  }, [messages, format, glass]);

  const take = useEffectEvent((action: System.Action) => {
    if (taken.has(action)) return;
    taken.add(action);
    if (action.id === 'water') void attempt(() => logWater(glass));
    else navigation.navigate(action.id === 'photo' ? 'Capture' : 'FoodSearch');
  });
  useEffect(() => {
    if (System.initial) take(System.initial);
    const subscription = System.addListener(take);
    return () => subscription.remove();
  }, []);

  return null;
}
