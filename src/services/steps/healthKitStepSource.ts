import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { addLocalDays, parseLocalDate, toLocalDate } from '@sorrel/domain';
import { Linking } from 'react-native';

import type { StepSource } from './StepSource';

const STEP_COUNT_TYPE = 'HKQuantityTypeIdentifierStepCount';
const READ_TYPES = { toRead: [STEP_COUNT_TYPE] } as const;

/** iOS. HealthKit never reveals a refused read: it looks like a range without data. */
export const healthKitStepSource: StepSource = {
  id: 'health',

  isAvailable: isHealthDataAvailableAsync,

  requestAccess: async () => ((await requestAuthorization(READ_TYPES)) ? 'granted' : 'denied'),

  async readSteps({ startDate, endDate }) {
    // A query crashes when authorization has never been requested.
    const requestStatus = await getRequestStatusForAuthorization(READ_TYPES);
    if (requestStatus !== AuthorizationRequestStatus.unnecessary) return { status: 'denied' };

    const startInstant = parseLocalDate(startDate);
    const endInstant = parseLocalDate(addLocalDays(endDate, 1));
    const statistics = await queryStatisticsCollectionForQuantity(
      STEP_COUNT_TYPE,
      ['cumulativeSum'],
      startInstant,
      { day: 1 },
      { unit: 'count', filter: { date: { startDate: startInstant, endDate: endInstant } } },
    );
    const days = statistics
      .flatMap(({ startDate: dayStart, sumQuantity }) =>
        dayStart && sumQuantity
          ? [{ date: toLocalDate(dayStart), steps: Math.round(sumQuantity.quantity) }]
          : [],
      )
      // A sample that crosses midnight adds a partial day outside the range.
      .filter(({ date }) => date >= startDate && date <= endDate);
    return { status: 'granted', days };
  },

  // Only the member can withdraw HealthKit access, in the Health app.
  revokeAccess: async () => {},

  openSettings: () => Linking.openURL('x-apple-health://'),
};
