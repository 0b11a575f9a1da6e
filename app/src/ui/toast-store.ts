import { create } from 'zustand';

export interface Toast {
  message: string;
  undo?: () => unknown;
}

export const TOAST_MS = 5000;

export const useToast = create<{ toast?: Toast; until: number }>(() => ({ until: 0 }));

/** Shows for five seconds, across screens, in place of the one before. */
export const showToast = (toast: Toast) => useToast.setState({ toast, until: Date.now() + TOAST_MS });
export const hideToast = () => useToast.setState({ toast: undefined });
