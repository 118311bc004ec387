import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

// Android rejects both calls while it has no activity; the only effect is the normal screen timeout.
const ignoreRejection = (): void => undefined;

export function useKeepAwakeWhileFocused(isEnabled: boolean): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const activation = activateKeepAwakeAsync(tag).catch(ignoreRejection);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRejection);
    }, [isEnabled, tag]),
  );
}
