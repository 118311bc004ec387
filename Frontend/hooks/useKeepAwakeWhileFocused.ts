import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { ignoreRejection } from '../services/utils/promises';

export function useKeepAwakeWhileFocused(isEnabled: boolean): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      // Android rejects both calls while it has no activity; the only effect is the normal screen timeout.
      const activation = activateKeepAwakeAsync(tag).catch(ignoreRejection);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRejection);
    }, [isEnabled, tag]),
  );
}
