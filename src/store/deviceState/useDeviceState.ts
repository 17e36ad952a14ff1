import { useCallback, useEffect } from 'react';

import { useAccount } from '../account/AccountContext';
import { useAppSelector } from '../useAppSelector';
import {
  type DeviceState,
  type DeviceStateUpdate,
  selectDeviceState,
  updateDeviceState,
} from './deviceState';

/** Like `useState`, persisted. The value is the default until `isLoaded`. */
export function useDeviceState<Value>(
  definition: DeviceState<Value>,
): [value: Value, setValue: (update: DeviceStateUpdate<Value>) => void, isLoaded: boolean] {
  const account = useAccount();
  useEffect(() => {
    void account.loader.loadDeviceState(definition);
  }, [account, definition]);
  const value = useAppSelector((state) => selectDeviceState(state, definition));
  const isLoaded = useAppSelector((state) => definition.key in state.deviceState);
  const setValue = useCallback(
    (update: DeviceStateUpdate<Value>) => void updateDeviceState(account, definition, update),
    [account, definition],
  );
  return [value, setValue, isLoaded];
}
