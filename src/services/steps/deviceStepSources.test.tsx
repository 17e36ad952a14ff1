import * as HealthKit from '@kingstinct/react-native-healthkit';
import * as HealthConnect from 'react-native-health-connect';

import { healthConnectStepSource } from './healthConnectStepSource';
import { healthKitStepSource } from './healthKitStepSource';

const RANGE = { startDate: '2027-01-13', endDate: '2027-01-14' };
const EXPECTED_RESULT = { status: 'granted', days: [{ date: '2027-01-14', steps: 6000 }] };

beforeEach(() => jest.clearAllMocks());

describe('Health Connect', () => {
  const { getGrantedPermissions, aggregateGroupByPeriod } = jest.mocked(HealthConnect);

  test("returns the platform's aggregate of a phone and a watch, for local days", async () => {
    getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Steps' }]);
    const createGroup = (date: string, total: number) => ({
      startTime: `${date}T00:00`,
      endTime: '',
      result: { COUNT_TOTAL: total, dataOrigins: ['phone', 'watch'] },
    });
    aggregateGroupByPeriod.mockResolvedValue([
      createGroup('2027-01-13', 0),
      createGroup('2027-01-14', 6000),
    ] as never);

    expect(await healthConnectStepSource.readSteps(RANGE)).toEqual(EXPECTED_RESULT);
    expect(aggregateGroupByPeriod.mock.lastCall?.[0].timeRangeFilter).toMatchObject({
      startTime: new Date('2027-01-13T00:00').toISOString(),
      endTime: new Date('2027-01-15T00:00').toISOString(),
    });
  });

  test('reports a missing permission', async () => {
    getGrantedPermissions.mockResolvedValue([]);
    expect(await healthConnectStepSource.readSteps(RANGE)).toEqual({ status: 'denied' });
  });
});

describe('HealthKit', () => {
  const { getRequestStatusForAuthorization, queryStatisticsCollectionForQuantity } =
    jest.mocked(HealthKit);
  const { shouldRequest, unnecessary } = HealthKit.AuthorizationRequestStatus;

  test('returns whole daily totals within the range', async () => {
    getRequestStatusForAuthorization.mockResolvedValue(unnecessary);
    const createDay = (date: string, quantity?: number) => ({
      startDate: new Date(`${date}T00:00`),
      sumQuantity: quantity ? { quantity, unit: 'count' } : undefined,
      sources: [],
    });
    queryStatisticsCollectionForQuantity.mockResolvedValue([
      createDay('2027-01-12', 12),
      createDay('2027-01-13'),
      createDay('2027-01-14', 5999.7),
    ]);
    expect(await healthKitStepSource.readSteps(RANGE)).toEqual(EXPECTED_RESULT);
  });

  test('does not query before authorization has been requested', async () => {
    getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);
    expect(await healthKitStepSource.readSteps(RANGE)).toEqual({ status: 'denied' });
    expect(queryStatisticsCollectionForQuantity).not.toHaveBeenCalled();
  });
});
