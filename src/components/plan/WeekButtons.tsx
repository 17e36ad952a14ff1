import { addLocalDays, DAYS_PER_WEEK, type LocalDate } from '@sorrel/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';

interface WeekButtonsProps {
  weekStart: LocalDate;
  onChange: (weekStart: LocalDate) => void;
}

export function WeekButtons({ weekStart, onChange }: WeekButtonsProps): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('weeks.previous')}
        onPress={() => onChange(addLocalDays(weekStart, -DAYS_PER_WEEK))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('weeks.next')}
        onPress={() => onChange(addLocalDays(weekStart, DAYS_PER_WEEK))}
      />
    </>
  );
}
