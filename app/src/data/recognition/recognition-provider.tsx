import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import type { RecognitionService } from '@tracker/core/recognition/contract';
import { useLocale } from '../../i18n/locale';
import { useDiary } from '../diary-context';
import { getServer } from '../server-connection';
import { createHttpRecognitionService } from './http-recognition-service';
import { PhotoSender } from './photo-sender';

const SenderContext = createContext<PhotoSender | undefined>(undefined);

interface RecognitionProviderProps {
  /** The user's own server, unless a test brings another. */
  service?: RecognitionService;
  children: ReactNode;
}

export function RecognitionProvider({ service, children }: RecognitionProviderProps) {
  const diary = useDiary();
  const { locale } = useLocale();
  const [sender] = useState(
    () => new PhotoSender(diary, service ?? createHttpRecognitionService(getServer), locale),
  );
  useEffect(() => sender.setLocale(locale), [sender, locale]);
  return <SenderContext value={sender}>{children}</SenderContext>;
}

export function usePhotoSender(): PhotoSender {
  const sender = use(SenderContext);
  if (!sender) throw new Error('usePhotoSender needs a RecognitionProvider above it');
  return sender;
}
