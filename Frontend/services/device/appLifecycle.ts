import { AppState } from 'react-native';

import type { Unsubscribe } from './clock';

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToResume: (listener: () => void) => Unsubscribe;
}

export const nativeAppLifecycle: AppLifecycle = {
  subscribeToResume(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
