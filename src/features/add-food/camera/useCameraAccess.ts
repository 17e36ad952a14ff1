import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { subscribeToForeground } from '@/services/appState/subscribeToForeground';

/** Asks for the camera at mount, and checks again on a return from the system's Settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , getPermission] = useCameraPermissions({ request: true });

  useEffect(() => subscribeToForeground(() => void getPermission()), [getPermission]);

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
