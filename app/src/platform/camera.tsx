import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import type { CameraProps } from './camera-types';
import { shrinkPhoto } from './shrink-photo';

export const HAS_TORCH: boolean = true;

export const openCameraSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();

/** Asks at once, and looks again when the user comes back from the system's settings. */
function useCameraAllowed() {
  const [permission, , refresh] = useCameraPermissions({ request: true });
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refresh();
    });
    return () => listener.remove();
  }, [refresh]);
  return permission && permission.status !== 'undetermined' ? permission.granted : undefined;
}

export function Camera({ ref, torch, onState, onCode }: CameraProps) {
  const view = useRef<CameraView>(null);
  const allowed = useCameraAllowed();

  useEffect(() => {
    if (allowed === false) onState('denied');
  }, [allowed, onState]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!view.current) throw new Error('The camera is not running');
      const picture = await view.current.takePictureAsync({ shutterSound: false });
      return shrinkPhoto(picture.uri);
    },
  }));

  if (!allowed) return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'qr'] }}
      onBarcodeScanned={onCode && (({ data, type }) => onCode(data, type))}
      onCameraReady={() => onState('ready')}
      onMountError={() => onState('missing')}
    />
  );
}
