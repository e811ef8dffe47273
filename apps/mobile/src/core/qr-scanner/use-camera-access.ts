import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useCore } from '../core-context';
import type { CameraPermission } from './qr-camera';

type CameraStatus = CameraPermission | 'pending' | 'failed';

interface CameraAccess {
  readonly status: CameraStatus;
  readonly requestAccess: () => void;
  readonly reportFailure: () => void;
}

/** Requests the permission, and reads it again whenever the app reappears. */
export function useCameraAccess(): CameraAccess {
  const { qrCamera } = useCore();
  const [status, setStatus] = useState<CameraStatus>('pending');
  const reportFailure = useCallback(() => setStatus('failed'), []);
  const requestAccess = useCallback(() => {
    qrCamera.requestPermission().then(setStatus, reportFailure);
  }, [qrCamera, reportFailure]);

  useEffect(requestAccess, [requestAccess]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      qrCamera.getPermission().then(setStatus, reportFailure);
    });
    return () => subscription.remove();
  }, [qrCamera, reportFailure]);

  return { status, requestAccess, reportFailure };
}
