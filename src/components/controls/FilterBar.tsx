import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { OptionSheet } from '../overlays/OptionSheet';
import { Chip } from './Chip';
import type { Option } from './option';

/** A row of chips above a list. It scrolls from one edge of the screen to the other. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

export interface FilterChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Opens its options, and once one is chosen clears it. */
export function FilterChip<Value extends string | number>(
  props: FilterChipProps<Value>,
): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find(({ value }) => value === props.value)?.label;
  return (
    <>
      {label === undefined ? (
        <Chip label={props.title} trailingIcon={ChevronDown} onPress={() => setIsOpen(true)} />
      ) : (
        <Chip
          isSelected
          label={label}
          accessibilityLabel={t('actions.removeFilter', { label })}
          trailingIcon={X}
          onPress={() => props.onChange(undefined)}
        />
      )}
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
