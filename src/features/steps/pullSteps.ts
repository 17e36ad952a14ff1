import { getStepPullRange, selectHigherSteps, toLocalDate } from '@sorrel/domain';

import { getApiFailure } from '@/services/api/apiFailure';
import type { StepAccess, StepSource } from '@/services/steps/StepSource';
import type { Account } from '@/store/account/openAccount';
import { readDeviceState, updateDeviceState } from '@/store/deviceState/deviceState';

import {
  listStepSources,
  type StepConnection,
  stepConnectionsState,
  type StepServices,
} from './stepConnections';

async function readConnection(
  account: Account,
  source: StepSource,
): Promise<StepConnection | undefined> {
  return (await readDeviceState(account, stepConnectionsState))[source.id];
}

function updateConnection(
  account: Account,
  source: StepSource,
  changes: StepConnection,
): Promise<void> {
  return updateDeviceState(account, stepConnectionsState, (connections) => ({
    ...connections,
    [source.id]: { ...connections[source.id], ...changes },
  }));
}

async function pullSource(account: Account, source: StepSource, now: number): Promise<void> {
  // A new phone resumes a source that the member connected on another one.
  if (source.isConnectedToAccount && !(await readConnection(account, source))) {
    const status = (await source.isConnectedToAccount()) ? 'connected' : 'disconnected';
    await updateConnection(account, source, { status });
  }
  const connection = await readConnection(account, source);
  if (!connection || connection.status === 'disconnected') return;

  const range = getStepPullRange(connection.lastPullDate, toLocalDate(now));
  const result = await source.readSteps(range);
  if ((await readConnection(account, source))?.status === 'disconnected') return;
  if (result.status === 'denied') return updateConnection(account, source, { status: 'denied' });
  if (result.days.length === 0) return updateConnection(account, source, { status: 'empty' });

  const id = `${source.id}.${account.deviceId}`;
  const records = await account.actions.readRecords('stepDay', range);
  const storedSteps = new Map(
    records.filter((record) => record.id === id).map(({ data }) => [data.date, data.steps]),
  );
  const higherDays = selectHigherSteps(result.days, (date) => storedSteps.get(date));
  if (higherDays.length > 0) {
    await account.actions.writeRecords(
      higherDays.map((day) => ({ type: 'stepDay', id, data: { ...day, source: source.id } })),
    );
  }
  await updateConnection(account, source, { status: 'connected', lastPullDate: range.endDate });
}

/** Reads each connected source. A failed source keeps its state, so the next pull fills the gap. */
export async function pullSteps(account: Account, services: StepServices): Promise<void> {
  await Promise.all(
    listStepSources(services).map((source) =>
      pullSource(account, source, services.clock.now()).catch((error: unknown) => {
        const { kind } = getApiFailure(error);
        services.crashReporter.log(`step pull from "${source.id}" failed as "${kind}"`);
      }),
    ),
  );
}

/** Asks for access and pulls at once. Rejects when the source cannot be reached. */
export async function connectStepSource(
  account: Account,
  source: StepSource,
  now: number,
): Promise<StepAccess> {
  const access = await source.requestAccess();
  if (access === 'cancelled') return access;
  await updateConnection(account, source, {
    status: access === 'granted' ? 'connected' : 'denied',
  });
  if (access === 'granted') await pullSource(account, source, now);
  return access;
}

/** Keeps the steps that were already read. */
export async function disconnectStepSource(account: Account, source: StepSource): Promise<void> {
  await source.revokeAccess();
  await updateConnection(account, source, { status: 'disconnected' });
}
