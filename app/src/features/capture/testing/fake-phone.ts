import { useEffect, useImperativeHandle } from 'react';

export const SHRUNK_JPEG = btoa('a shrunk photo');

const networkListeners = new Set<(state: object) => void>();

/** Stands in for the camera, picker, encoder and radio of a phone. */
export const phone = {
  cameraAllowed: true,
  shrunk: [] as object[],
  scan: undefined,
  reconnect: () => networkListeners.forEach((listener) => listener({ isConnected: true })),
  reset: () => Object.assign(phone, { cameraAllowed: true, shrunk: [], scan: undefined }),
};

export const expoCamera = {
  useCameraPermissions: () => [
    { granted: phone.cameraAllowed, status: phone.cameraAllowed ? 'granted' : 'denied' },
  ],
  CameraView: function CameraView({ ref, onCameraReady, onBarcodeScanned }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'camera.jpg' }) }));
    useEffect(() => {
      phone.scan = onBarcodeScanned;
      onCameraReady();
    });
    return null;
  },
};

export const expoImagePicker = {
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'library.jpg' }] }),
};

export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri, bounds) {
      phone.shrunk.push({ uri, ...bounds });
      const image = { saveAsync: async () => ({ uri: 'shrunk.jpg', base64: SHRUNK_JPEG }), release() {} };
      return { renderAsync: async () => image, release() {} };
    },
  },
};

export const expoNetwork = {
  addNetworkStateListener(listener) {
    networkListeners.add(listener);
    return { remove: () => networkListeners.delete(listener) };
  },
};
