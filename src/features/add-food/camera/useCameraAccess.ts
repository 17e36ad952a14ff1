import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera at mount, and checks again on a return from the system's Settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , getPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
