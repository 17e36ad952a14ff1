import type { z } from 'zod';

import type { AppStore, RootState } from '../createStore';
import type { StateLoader } from '../persistence/StateLoader';
import { deviceStateSlice } from './deviceStateSlice';

/** Limit of a value as JSON, in UTF-16 code units: at most 900 KB of UTF-8. */
export const MAX_DEVICE_STATE_LENGTH = 300_000;

/** A value that belongs to one account on this device: persisted, not synced, erased at sign-out. */
export interface DeviceState<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export type DeviceStateUpdate<Value> = Value | ((previousValue: Value) => Value);

export function defineDeviceState<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): DeviceState<Value> {
  return { key, schema, defaultValue };
}

export function selectDeviceState<Value>(state: RootState, definition: DeviceState<Value>): Value {
  const value = state.deviceState[definition.key]?.value;
  return value === undefined ? definition.defaultValue : (value as Value);
}

export async function readDeviceState<Value>(
  { store, loader }: { store: AppStore; loader: StateLoader },
  definition: DeviceState<Value>,
): Promise<Value> {
  await loader.loadDeviceState(definition);
  return selectDeviceState(store.getState(), definition);
}

/** Applies `update` synchronously when the value is loaded, so that it can back a text input. */
export async function updateDeviceState<Value>(
  { store, loader }: { store: AppStore; loader: StateLoader },
  definition: DeviceState<Value>,
  update: DeviceStateUpdate<Value>,
): Promise<void> {
  const { key } = definition;
  if (!(key in store.getState().deviceState)) await loader.loadDeviceState(definition);
  const previousValue = selectDeviceState(store.getState(), definition);
  const value = update instanceof Function ? update(previousValue) : update;
  const valueLength = JSON.stringify(value ?? null).length;
  if (valueLength > MAX_DEVICE_STATE_LENGTH) {
    throw new Error(
      `length of "${key}" must be at most ${MAX_DEVICE_STATE_LENGTH}, received ${valueLength}`,
    );
  }
  store.dispatch(deviceStateSlice.actions.setValue({ key, value }));
}
