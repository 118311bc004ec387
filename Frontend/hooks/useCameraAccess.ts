import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  /** `blocked`: the system no longer prompts, so only its settings can grant access. */
  status: 'pending' | 'granted' | 'denied' | 'blocked';
  requestAccess: () => Promise<unknown>;
}

/** Requests the camera on mount, and checks again when the user returns from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestAccess, refreshPermission] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return { status: 'pending', requestAccess };
  if (permission.granted) return { status: 'granted', requestAccess };
  return { status: permission.canAskAgain ? 'denied' : 'blocked', requestAccess };
}
