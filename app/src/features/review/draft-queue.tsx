import type { Meal } from '@tracker/core/meals/meal';
import { waitsToBeSent } from '@tracker/core/meals/status';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDiary } from '../../data/diary-context';
import { usePhotoSender } from '../../data/recognition/recognition-provider';
import { onServerChange } from '../../data/server-connection';
import { useLive } from '../../data/use-live';
import { useAttempt } from '../../ui/use-action';

/** A server can come back without the network changing, and nothing announces that. */
const RETRY_MS = 30_000;

const waitsForServer = (meal: Meal) => waitsToBeSent(meal) || meal.setback === 'unpaired';

/** Mount once. Sends waiting photos at launch, on reconnecting, on coming to the front and after pairing. */
export function DraftQueue() {
  const sender = usePhotoSender();
  const attempt = useAttempt();
  const unsent = useLive(useDiary().meals.withStatus('draft', 'pending'));
  const isWaiting = unsent?.some((meal) => waitsToBeSent(meal) && meal.setback !== 'no-server');
  const send = useEffectEvent((waits = waitsToBeSent) => void attempt(() => sender.sendWaiting(waits)));

  useEffect(() => {
    send();
    const network = addNetworkStateListener(({ isConnected }) => isConnected && send());
    const front = AppState.addEventListener('change', (state) => state === 'active' && send());
    const stopWatchingServer = onServerChange(() => send(waitsForServer));
    return () => {
      network.remove();
      front.remove();
      stopWatchingServer();
    };
  }, []);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => AppState.currentState === 'active' && send(), RETRY_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return null;
}
