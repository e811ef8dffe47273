import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPermission, QrCamera, QrPreviewProps } from './qr-camera';

function convertPermission(response: PermissionResponse): CameraPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function ExpoQrPreview({ onScan, onError }: QrPreviewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // Android's `data` is a display value, which may omit parts of the text.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}

export const expoQrCamera: QrCamera = {
  getPermission: async () =>
    convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Camera.requestCameraPermissionsAsync()),
  Preview: ExpoQrPreview,
};
