import type { Cuisine, Restriction } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../base/Stack';
import { Badge } from '../indicators/Badge';

interface FoodTagsProps {
  cuisines: readonly Cuisine[];
  diets: readonly Restriction[];
  maxCount?: number;
}

export function FoodTags({ cuisines, diets, maxCount = Infinity }: FoodTagsProps): ReactElement {
  const { t } = useTranslation();
  const labels = [
    ...cuisines.map((cuisine) => t(`cuisines.${cuisine}`)),
    ...diets.map((diet) => t(`restrictions.${diet}`)),
  ];
  return (
    <Row wrap gap="xs" style={{ flexShrink: 1 }}>
      {labels.slice(0, maxCount).map((label) => (
        <Badge key={label} label={label} />
      ))}
      {labels.length > maxCount && <Badge tone="neutral" label={`+${labels.length - maxCount}`} />}
    </Row>
  );
}
