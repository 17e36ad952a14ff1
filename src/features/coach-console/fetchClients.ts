import { type ClientSummary, type LocalDate, sortClients } from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';

/** Diary activity and the passing of `expiresAt` are not changes, so only a full list shows them. */
export const MAX_SUMMARY_AGE_MS = 10 * millisecondsInMinute;

interface ClientRequest {
  today: LocalDate;
  now: number;
  cachedClients?: readonly ClientSummary[];
}

/** A full list costs two reads a client, so a recent one is updated with only its changes. */
export async function fetchClients(
  listClients: (input: { today: LocalDate; changedAfter?: number }) => Promise<ClientSummary[]>,
  { today, now, cachedClients = [] }: ClientRequest,
): Promise<ClientSummary[]> {
  const computedTimes = cachedClients.map(({ computedAt }) => computedAt);
  // The absolute value covers a device clock that is behind the server's.
  const isOutdated = computedTimes.some((time) => Math.abs(now - time) > MAX_SUMMARY_AGE_MS);
  if (cachedClients.length === 0 || isOutdated) return listClients({ today });

  const changedClients = await listClients({ today, changedAfter: Math.max(...computedTimes) });
  const clientsById = new Map(
    [...cachedClients, ...changedClients].map((client) => [client.memberId, client]),
  );
  return sortClients(
    [...clientsById.values()].filter(({ subscription }) => subscription.status !== 'expired'),
  );
}
