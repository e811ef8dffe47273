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

/** Reads the permission at first, and again whenever the app reappears. */
export function useCameraAccess(): CameraAccess {
  const { qrCamera } = useCore();
  const [status, setStatus] = useState<CameraStatus>('pending');
  const reportFailure = useCallback(() => setStatus('failed'), []);
  const requestAccess = useCallback(() => {
    qrCamera.requestPermission().then(setStatus, reportFailure);
  }, [qrCamera, reportFailure]);

  useEffect(() => {
    function loadPermission(): void {
      qrCamera.getPermission().then(setStatus, reportFailure);
    }

    loadPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') loadPermission();
    });
    return () => subscription.remove();
  }, [qrCamera, reportFailure]);

  return { status, requestAccess, reportFailure };
}
