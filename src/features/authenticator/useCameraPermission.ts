import { useEffect, useState } from 'react';

import { usePorts, useSession } from '../shell/appContext';

/** Asks once, and checks again whenever the user returns, as from the system settings. Null until known. */
export function useCameraPermission(): boolean | null {
  const { scanner, lifecycle } = usePorts();
  const { autoLock } = useSession();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    const storeResult = (result: Promise<boolean>) => result.then(setIsGranted, () => setIsGranted(false));
    void storeResult(autoLock.runWithSystemUi(() => scanner.requestCameraPermission()));
    return lifecycle.subscribe((state) => {
      if (state === 'active') void storeResult(scanner.hasCameraPermission());
    });
  }, [scanner, lifecycle, autoLock]);

  return isGranted;
}
