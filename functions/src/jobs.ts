import { endOverdueClasses, sendPendingClassNotices } from './classes/classChanges';
import type { ServerContext } from './context';
import { finishAccountDeletions } from './deletion/accountDeletion';

/** A job is idempotent and bounded: the next run continues whatever this one leaves. */
export type ScheduledJob = (context: ServerContext) => Promise<void>;

const SCHEDULED_JOBS: ScheduledJob[] = [
  endOverdueClasses,
  finishAccountDeletions,
  sendPendingClassNotices,
];

/** Runs every job, so that one failure blocks no other, and then throws the failures. */
export async function runScheduledJobs(context: ServerContext): Promise<void> {
  const results = await Promise.allSettled(SCHEDULED_JOBS.map((runJob) => runJob(context)));
  const errors = results.flatMap((result): unknown[] =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} scheduled jobs failed`);
}
