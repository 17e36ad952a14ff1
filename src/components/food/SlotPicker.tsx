import type { MealSlot } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSlotOptions } from '../controls/dietOptions';
import { SegmentedControl } from '../controls/SegmentedControl';

interface SlotPickerProps {
  value: MealSlot;
  onChange: (slot: MealSlot) => void;
}

export function SlotPicker({ value, onChange }: SlotPickerProps): ReactElement {
  const { t } = useTranslation(['portion', 'common']);
  const slotOptions = useSlotOptions();
  return (
    <SegmentedControl
      role="radio"
      accessibilityLabel={t('meal')}
      options={slotOptions}
      value={value}
      onChange={onChange}
    />
  );
}
