import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryPlaceholderProps {
  query: { isError: boolean; isFetching: boolean; refetch: () => unknown };
  rowCount?: number;
  skeleton?: ReactElement;
}

/** What a screen shows while an RTK Query hook has no data: a skeleton, or its failure. */
export function QueryPlaceholder({
  query,
  rowCount,
  skeleton,
}: QueryPlaceholderProps): ReactElement {
  if (query.isError && !query.isFetching) return <ErrorState onRetry={query.refetch} />;
  return skeleton ?? <SkeletonList rowCount={rowCount} />;
}
