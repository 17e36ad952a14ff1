import { openAuthSessionAsync } from 'expo-web-browser';

import type { ApiClient } from '../api/createApiClient';
import { createFitbitStepSource } from './createFitbitStepSource';

const completeAuthorization = jest.fn(async () => 'granted');
const source = createFitbitStepSource({
  fitbit: {
    startAuthorization: { mutate: async () => 'https://consent.example' },
    completeAuthorization: { mutate: completeAuthorization },
  },
} as unknown as ApiClient);

beforeEach(() => jest.clearAllMocks());

test('submits the code and state that the consent screen returns', async () => {
  const url = 'sorrel://fitbit?code=4%2Fa&state=s';
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url });
  expect(await source.requestAccess()).toBe('granted');
  expect(completeAuthorization).toHaveBeenCalledWith({ code: '4/a', state: 's' });
});

test.each([
  [{ type: 'cancel' }, 'cancelled'],
  [{ type: 'success', url: 'sorrel://fitbit' }, 'denied'],
])('reports %j as %s', async (result, expectedAccess) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result as never);
  expect(await source.requestAccess()).toBe(expectedAccess);
  expect(completeAuthorization).not.toHaveBeenCalled();
});
