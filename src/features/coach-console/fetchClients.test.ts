import type { ClientSummary } from '@sorrel/domain';

import { fetchClients, MAX_SUMMARY_AGE_MS } from './fetchClients';

const today = '2027-03-09';

function createClient(name: string, overrides: object = {}) {
  const subscription = { status: 'active' };
  const client = { memberId: name, name, subscription, reasons: [], computedAt: 1000 };
  return { ...client, ...overrides } as unknown as ClientSummary;
}

const cachedClients = [createClient('Ana'), createClient('Ben', { computedAt: 2000 })];

async function refreshNames(changedClients: ClientSummary[]) {
  const clients = await fetchClients(async () => changedClients, {
    today,
    now: 3000,
    cachedClients,
  });
  return clients.map(({ name }) => name);
}

test.each([
  ['only the changes since the newest summary', 3000, { today, changedAfter: 2000 }],
  ['the full list once a summary is too old', 1001 + MAX_SUMMARY_AGE_MS, { today }],
])('requests %s', async (_, now, expectedInput) => {
  const listClients = jest.fn().mockResolvedValue([]);
  await fetchClients(listClients, { today, now, cachedClients });
  expect(listClients.mock.calls).toEqual([[expectedInput]]);
});

test('a client with a new message moves to the top', async () => {
  const reasons = [{ type: 'unread', messageCount: 1 }];
  expect(await refreshNames([createClient('Ben', { reasons })])).toEqual(['Ben', 'Ana']);
});

test('a new client is added', async () => {
  expect(await refreshNames([createClient('Cai')])).toEqual(['Ana', 'Ben', 'Cai']);
});

test('a client whose plan has ended is removed', async () => {
  const subscription = { status: 'expired' };
  expect(await refreshNames([createClient('Ana', { subscription })])).toEqual(['Ben']);
});
