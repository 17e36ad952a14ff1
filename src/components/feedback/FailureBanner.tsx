import type { ReactElement } from 'react';

import { Banner } from './Banner';
import { formatFailure } from './formatFailure';
import { useFailureAction } from './useFailureAction';

/** Renders nothing while `error` is undefined. */
export function FailureBanner({ error }: { error: unknown }): ReactElement | null {
  const getFailureAction = useFailureAction();
  if (error === undefined) return null;
  return <Banner tone="warning" message={formatFailure(error)} action={getFailureAction(error)} />;
}
