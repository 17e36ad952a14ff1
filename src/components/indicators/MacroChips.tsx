import type { Nutrients } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatGrams, formatKcal, formatNumber } from '@/locales/format';

import { Row } from '../base/Stack';
import { Badge } from './Badge';

const MACROS = ['protein', 'carbs', 'fat'] as const;

interface MacroChipsProps {
  nutrients: Nutrients;
  showsKcal?: boolean;
}

export function MacroChips({ nutrients, showsKcal }: MacroChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap>
      {showsKcal && <Badge label={formatKcal(nutrients.kcal)} />}
      {MACROS.map((macro) => (
        <Badge
          key={macro}
          tone={macro}
          label={`${t(`macroInitials.${macro}`)} ${formatNumber(nutrients[macro])}`}
          accessibilityLabel={`${t(`nutrients.${macro}`)} ${formatGrams(nutrients[macro])}`}
        />
      ))}
    </Row>
  );
}
