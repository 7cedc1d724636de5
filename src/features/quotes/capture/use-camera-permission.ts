import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/state/app-context';
import { useShowToast } from '@/state/use-show-toast';

/** `requesting` lasts while the system dialog is open. */
type CameraPermissionStatus = 'checking' | 'requesting' | 'granted' | 'refused' | 'unavailable';

interface CameraPermission {
  status: CameraPermissionStatus;
  openSettings(): Promise<void>;
}

/** Requests the camera permission on mount, and checks it again on each return to the app. */
export function useCameraPermission(): CameraPermission {
  const { permissions, lifecycle } = useServices();
  const showToast = useShowToast();
  const [status, setStatus] = useState<CameraPermissionStatus>('checking');
  // Closing the system dialog is itself a return to the app, so a request on every return loops.
  const canRequestRef = useRef(true);

  useEffect(() => {
    async function resolveStatus(): Promise<CameraPermissionStatus> {
      const canRequest = canRequestRef.current;
      canRequestRef.current = false;
      let result = await permissions.checkPermission('camera');
      if (result === 'requestable' && canRequest) {
        setStatus('requesting');
        result = await permissions.requestPermission('camera');
      }
      return result === 'granted' || result === 'unavailable' ? result : 'refused';
    }

    function refreshStatus(): void {
      resolveStatus().then(setStatus, () => setStatus('refused'));
    }

    refreshStatus();
    return lifecycle.subscribe((state) => {
      if (state === 'active') refreshStatus();
    });
  }, [permissions, lifecycle]);

  async function openSettings(): Promise<void> {
    // Android's "Ask every time" setting grants nothing until the next request.
    canRequestRef.current = true;
    try {
      await permissions.openSettings();
    } catch {
      showToast({ message: 'Open your phone’s Settings and allow the camera for Spinery.' });
    }
  }

  return { status, openSettings };
}
