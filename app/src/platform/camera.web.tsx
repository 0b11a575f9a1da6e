import { type RefObject, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { detectBarcode } from './barcode-detector.web';
import type { CameraProps, CameraState } from './camera-types';
import { drawJpeg } from './draw-jpeg.web';

export const HAS_TORCH = false;

/** A page cannot open the browser's settings. */
export const openCameraSettings = undefined;

const SCAN_PAUSE_MS = 200;
const BACK_CAMERA = { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1440 } };

type Video = RefObject<HTMLVideoElement | null>;

const stateAfter = (error: unknown): CameraState =>
  error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'missing';

function useStream(video: Video, onState: CameraProps['onState']) {
  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA }).then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        return stream;
      },
      (error: unknown) => onState(stateAfter(error)),
    );
    return () => void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [video, onState]);
}

function useScanning(video: Video, onCode: CameraProps['onCode']) {
  const report = useEffectEvent((text: string) => onCode?.(text));
  const scanning = onCode !== undefined;
  useEffect(() => {
    if (!scanning) return;
    let stopped = false;
    const scan = async () => {
      const live = video.current;
      // The reader is fetched on first use. Without it, as when offline, the shutter must still work.
      const text = live?.videoWidth
        ? await detectBarcode(live).catch(() => void (stopped = true))
        : undefined;
      if (stopped) return;
      if (text) report(text);
      timer = setTimeout(() => void scan(), SCAN_PAUSE_MS);
    };
    let timer = setTimeout(() => void scan(), SCAN_PAUSE_MS);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [video, scanning]);
}

/** Not expo-camera's web view, whose barcode reader loads its code from another host. */
export function Camera({ ref, onState, onCode }: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  useStream(video, onState);
  useScanning(video, onCode);

  useImperativeHandle(ref, () => ({
    takePhoto() {
      const live = video.current;
      if (!live) return Promise.reject(new Error('The camera is not running'));
      return Promise.resolve(drawJpeg(live, live.videoWidth, live.videoHeight));
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onState('ready')}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
