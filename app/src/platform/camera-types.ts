import type { Ref } from 'react';

/** `system-only`: a page served over plain HTTP gets no live picture, but may open the phone's camera app. */
export type CameraState = 'starting' | 'ready' | 'denied' | 'missing' | 'system-only';

export interface CameraHandle {
  /** A shrunk JPEG in base64. */
  takePhoto(): Promise<string>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  torch: boolean;
  onState: (state: CameraState) => void;
  /** Scanning runs only while this is given. */
  onCode?: (text: string, format?: string) => void;
}
