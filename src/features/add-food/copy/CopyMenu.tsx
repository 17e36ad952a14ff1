import type { LocalDate, MealSlot } from '@sorrel/domain';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MenuSheet, Sheet } from '@/components';

import { CopyForm } from './CopyForm';

const COPY_MODES = [
  { id: 'mealTo', icon: Copy, scope: 'meal', direction: 'to' },
  { id: 'mealFrom', icon: Repeat, scope: 'meal', direction: 'from' },
  { id: 'dayTo', icon: CalendarArrowUp, scope: 'day', direction: 'to' },
  { id: 'dayFrom', icon: CalendarArrowDown, scope: 'day', direction: 'from' },
] as const;

interface CopyMenuProps {
  date: LocalDate;
  slot: MealSlot;
  hasEntries: boolean;
}

/** The menu of a meal on Today, which copies the meal or its day from or to another date. */
export function CopyMenu({ date, slot, hasEntries }: CopyMenuProps): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [mode, setMode] = useState<(typeof COPY_MODES)[number] | null>(null);
  const slotName = t(`common:slots.${slot}`);
  const closeForm = (): void => setMode(null);

  return (
    <>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('copy.open', { slot: slotName })}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={slotName}
        actions={COPY_MODES.filter(({ direction }) => hasEntries || direction === 'from').map(
          (copyMode) => ({
            icon: copyMode.icon,
            label: t(`copy.modes.${copyMode.id}`),
            onPress: () => setMode(copyMode),
          }),
        )}
      />
      <Sheet isOpen={mode !== null} onClose={closeForm} title={mode && t(`copy.modes.${mode.id}`)}>
        {mode && (
          <CopyForm
            origin={{ date, slot }}
            scope={mode.scope}
            direction={mode.direction}
            onDone={closeForm}
          />
        )}
      </Sheet>
    </>
  );
}
