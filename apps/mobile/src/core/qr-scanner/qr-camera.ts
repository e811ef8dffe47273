import type { ComponentType } from 'react';

/** `blocked` means that the system no longer shows its permission dialog. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface QrPreviewProps {
  /** Repeats for as long as a code is in view. */
  readonly onScan: (text: string) => void;
  readonly onError: () => void;
}

export interface QrCamera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent, and runs the camera while it is mounted. */
  readonly Preview: ComponentType<QrPreviewProps>;
}
