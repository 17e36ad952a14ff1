import type { RestrictionWarning } from '@sorrel/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components';

import { formatWarnings } from './formatWarnings';

export function RestrictionBanner({
  warnings,
}: {
  warnings: readonly RestrictionWarning[];
}): ReactElement | null {
  if (warnings.length === 0) return null;
  return <Banner tone="warning" icon={TriangleAlert} message={formatWarnings(warnings)} />;
}
