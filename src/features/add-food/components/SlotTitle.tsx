import type { MealSlot } from '@sorrel/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon, OptionSheet, Text, Touchable, useSlotOptions } from '@/components';
import { sizes, spacing } from '@/theme';

interface SlotTitleProps {
  slot: MealSlot;
  onChange: (slot: MealSlot) => void;
}

export function SlotTitle({ slot, onChange }: SlotTitleProps): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const slotOptions = useSlotOptions();
  const [isChoosing, setIsChoosing] = useState(false);
  const slotName = t(`common:slots.${slot}`);
  return (
    <>
      <Touchable
        aria-label={t('header.changeSlot', { slot: slotName })}
        style={styles.title}
        onPress={() => {
          Keyboard.dismiss();
          setIsChoosing(true);
        }}
      >
        <Text variant="heading">{t('header.addTo')}</Text>
        <Text variant="heading" color="primary">
          {slotName}
        </Text>
        <Icon icon={ChevronDown} size={18} color="primary" />
      </Touchable>
      <OptionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('header.chooseSlot')}
        options={slotOptions}
        value={slot}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    alignSelf: 'flex-start',
    columnGap: spacing.xs + 1,
    minHeight: sizes.touchTarget,
  },
});
