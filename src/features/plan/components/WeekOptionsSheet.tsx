import { createMealPlan, getWeekStart, type LocalDate, type MealPlan } from '@sorrel/domain';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eraser from 'lucide-react-native/icons/eraser';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, type MenuAction, Sheet } from '@/components';
import { useCurrentDate } from '@/store';

import type { PlanGeneration } from '../hooks/usePlanGeneration';
import { HouseholdRow } from './HouseholdRow';

interface WeekOptionsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  plan: MealPlan;
  isReadOnly: boolean;
  /** Absent until the starter recipes are available. */
  generation: PlanGeneration | undefined;
  onChange: (plan: MealPlan, message?: string) => void;
  onSelectWeek: (weekStart: LocalDate) => void;
}

export function WeekOptionsSheet({
  isOpen,
  onClose,
  plan,
  isReadOnly,
  generation,
  onChange,
  onSelectWeek,
}: WeekOptionsSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  const currentWeekStart = getWeekStart(useCurrentDate());
  const description = t('day.keepsLocked');
  const actions: (MenuAction | false | undefined)[] = [
    generation && {
      icon: RefreshCw,
      label: t('menu.regenerate'),
      description,
      onPress: generation.generateWeek,
    },
    generation?.generateRemainingDays && {
      icon: CalendarArrowDown,
      label: t('menu.regenerateRemaining'),
      description,
      onPress: generation.generateRemainingDays,
    },
    plan.date !== currentWeekStart && {
      icon: CalendarDays,
      label: t('menu.currentWeek'),
      onPress: () => onSelectWeek(currentWeekStart),
    },
    !isReadOnly && {
      icon: Eraser,
      label: t('menu.clear'),
      onPress: () => onChange(createMealPlan(plan.date, plan.householdSize), t('changes.cleared')),
    },
  ];
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('menu.title')}>
      <ListGroup>
        <HouseholdRow plan={plan} onChange={onChange} />
      </ListGroup>
      {actions.some(Boolean) && (
        <ListGroup>
          {actions.map(
            (action) =>
              action && (
                <ListRow
                  key={action.label}
                  aria-label={action.label}
                  icon={action.icon}
                  tone="neutral"
                  title={action.label}
                  subtitle={action.description}
                  accessory={null}
                  onPress={() => {
                    onClose();
                    action.onPress();
                  }}
                />
              ),
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}
