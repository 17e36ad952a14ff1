export { type ApiFailure, getApiFailure } from '@/services/api/apiFailure';

export * from './account/accountHooks';
export { AccountProvider } from './account/AccountProvider';
export * from './calendar/calendarHooks';
export { defineDeviceState } from './deviceState/deviceState';
export { useDeviceState } from './deviceState/useDeviceState';
export { useLatestRecords } from './records/latestRecords';
export * from './records/progressHooks';
export type { Undo, WriteOperation } from './records/recordActions';
export * from './records/recordHooks';
export type { MemberRecord } from './records/storedRecord';
export { callPagedProcedure, callProcedure, serverApi } from './server/serverApi';
export { useRefetchOnScreenFocus } from './server/useRefetchOnScreenFocus';
export {
  useHasSynced,
  useIsSyncDelayed,
  useLossNotice,
  useSyncFaults,
  useSyncStatus,
  useUnsyncedChangeCount,
} from './sync/useSyncStatus';
