import { router } from 'expo-router';
import { useEffect } from 'react';

import { takeInterruptedHref } from '../services/media/interruptedPick';
import { useServices } from './useServices';

/** At start-up, reopens the screen that had the camera or gallery open when the system ended the app. */
export function useInterruptedPickRecovery(): void {
  const { drafts } = useServices().storage;
  useEffect(() => {
    void takeInterruptedHref(drafts)
      // After a storage failure the app stays on Home; the screen still recovers when the user opens it.
      .catch(() => null)
      .then((href) => href && router.navigate(href));
  }, [drafts]);
}
