import { type FoodNutrients, listKnownMacros } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatGrams, formatKcal, formatNumber } from '@/locales/format';

import { Row } from '../base/Stack';
import { Badge } from './Badge';

interface MacroChipsProps {
  nutrients: FoodNutrients;
  showsKcal?: boolean;
}

export function MacroChips({ nutrients, showsKcal }: MacroChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap>
      {showsKcal && <Badge label={formatKcal(nutrients.kcal)} />}
      {listKnownMacros(nutrients).map(({ macro, grams }) => (
        <Badge
          key={macro}
          tone={macro}
          label={`${t(`macroInitials.${macro}`)} ${formatNumber(grams)}`}
          accessibilityLabel={`${t(`nutrients.${macro}`)} ${formatGrams(grams)}`}
        />
      ))}
    </Row>
  );
}
