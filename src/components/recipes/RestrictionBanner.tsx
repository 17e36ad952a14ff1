import type { RestrictionWarning } from '@sorrel/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';

export function RestrictionBanner({
  warnings,
}: {
  warnings: readonly RestrictionWarning[];
}): ReactElement | null {
  const { t } = useTranslation(['recipes', 'common']);
  if (warnings.length === 0) return null;
  const lines = warnings.map(({ reason, restriction, ingredientNames }) =>
    t(`warnings.${reason}`, {
      restriction: t(`common:restrictions.${restriction}`),
      ingredients: ingredientNames.join(', ').toLowerCase(),
    }),
  );
  return <Banner tone="warning" icon={TriangleAlert} message={lines.join('\n')} />;
}
