import { useGetAccountStatusQuery } from '@/store/server/accountStatusApi';

const STATUS_MAX_AGE_SECONDS = 60;

/** Returns false while the status is unknown. The server enforces a suspension in either case. */
export function useIsSuspended(): boolean {
  const { data: status } = useGetAccountStatusQuery(undefined, {
    refetchOnMountOrArgChange: STATUS_MAX_AGE_SECONDS,
  });
  return status?.isSuspended ?? false;
}
