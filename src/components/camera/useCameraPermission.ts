import { useEffect, useState } from 'react';
import { subscribeToAppState } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';

/** Asks for camera access once, and notices a later grant in the system settings. Null until answered. */
export function useCameraPermission(): boolean | null {
  const { camera } = useServices();
  const [hasPermission, setHasPermission] = useState<boolean | null>(null);

  useEffect(() => {
    camera.requestPermission().then(setHasPermission, () => setHasPermission(false));
    return subscribeToAppState(() => {
      if (camera.hasPermission()) setHasPermission(true);
    });
  }, [camera]);

  return hasPermission;
}
