import type { Ref } from 'react';

export type CameraState = 'starting' | 'ready' | 'denied' | 'missing';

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
