import { addLocalDays, parseLocalDate } from '@sorrel/domain';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { StepSource } from './StepSource';

function includesSteps(permissions: readonly { recordType: string }[]): boolean {
  return permissions.some(({ recordType }) => recordType === 'Steps');
}

/** Android. Google Fit, Samsung Health and most watches write their steps to Health Connect. */
export const healthConnectStepSource: StepSource = {
  id: 'googlefit',

  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,

  async requestAccess() {
    await initialize();
    const permissions = await requestPermission([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
    return includesSteps(permissions) ? 'granted' : 'denied';
  },

  async readSteps({ startDate, endDate }) {
    await initialize();
    if (!includesSteps(await getGrantedPermissions())) return { status: 'denied' };
    // The aggregate de-duplicates a walk that both a phone and a watch recorded; records do not.
    const groups = await aggregateGroupByPeriod({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: parseLocalDate(startDate).toISOString(),
        endTime: parseLocalDate(addLocalDays(endDate, 1)).toISOString(),
      },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    const days = groups
      // `startTime` is a local date-time without an offset, and a day without data has a total of 0.
      .map(({ startTime, result }) => ({ date: startTime.slice(0, 10), steps: result.COUNT_TOTAL }))
      .filter(({ steps }) => steps > 0);
    return { status: 'granted', days };
  },

  // `revokeAllPermissions` applies only at the next restart, even if the member has reconnected.
  revokeAccess: async () => {},

  openSettings: async () => openHealthConnectSettings(),
};
