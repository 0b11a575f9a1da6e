import { DEFAULT_SETTINGS } from '@tracker/core/settings/settings';
import { createContext, use } from 'react';
import type { Diary } from './diary';

export const DiaryContext = createContext<Diary | undefined>(undefined);
export const SettingsContext = createContext(DEFAULT_SETTINGS);

export function useDiary(): Diary {
  const diary = use(DiaryContext);
  if (!diary) throw new Error('useDiary needs a DiaryProvider above it');
  return diary;
}

/** Loaded before the first screen, so never undefined. */
export const useSettings = () => use(SettingsContext);
