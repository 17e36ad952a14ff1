import { MEAL_SLOTS, type MealSlot } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../controls/SegmentedControl';

interface SlotPickerProps {
  value: MealSlot;
  onChange: (slot: MealSlot) => void;
}

export function SlotPicker({ value, onChange }: SlotPickerProps): ReactElement {
  const { t } = useTranslation(['portion', 'common']);
  return (
    <SegmentedControl
      role="radio"
      accessibilityLabel={t('meal')}
      options={MEAL_SLOTS.map((slot) => ({ value: slot, label: t(`common:slots.${slot}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
