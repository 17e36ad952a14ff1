import type { ReactElement } from 'react';

import { getApiFailure } from '@/services/api/apiFailure';

import { ErrorState } from './ErrorState';
import { formatFailure } from './formatFailure';
import { SkeletonList } from './Skeleton';

interface QueryPlaceholderProps {
  query: { error?: unknown; isError: boolean; isFetching: boolean; refetch: () => unknown };
  rowCount?: number;
  skeleton?: ReactElement;
}

/** What a screen shows while an RTK Query hook has no data: a skeleton, or its failure. */
export function QueryPlaceholder({
  query,
  rowCount,
  skeleton,
}: QueryPlaceholderProps): ReactElement {
  if (query.isError && !query.isFetching) {
    const isRateLimited = getApiFailure(query.error).reason === 'rate_limited';
    const message = isRateLimited ? formatFailure(query.error) : undefined;
    return <ErrorState message={message} onRetry={query.refetch} />;
  }
  return skeleton ?? <SkeletonList rowCount={rowCount} />;
}
