import {
  COACH_KINDS,
  COACH_LANGUAGES,
  CUISINES,
  type DirectoryFilter,
  MAX_PRICE_FILTERS_USD,
} from '@sorrel/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, type Option, OptionSheet } from '@/components';
import { formatUsd } from '@/components/coaching';
import { spacing } from '@/theme';

interface FilterChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value extends string | number>(props: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation('coaching');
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
          accessibilityLabel={t('directory.removeFilter', { label })}
          trailingIcon={X}
          onPress={() => props.onChange(undefined)}
        />
      )}
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

interface DirectoryFiltersProps {
  filter: DirectoryFilter;
  onChange: (filter: DirectoryFilter) => void;
}

export function DirectoryFilters({ filter, onChange }: DirectoryFiltersProps): ReactElement {
  const { t } = useTranslation(['coaching', 'common']);
  const formatMaxPrice = (amount: number): string =>
    amount === 0 ? t('price.free') : t('directory.upTo', { price: formatUsd(amount) });

  function getChipProps<
    Key extends keyof DirectoryFilter,
    Value extends NonNullable<DirectoryFilter[Key]>,
  >(
    key: Key,
    values: readonly Value[],
    getLabel: (value: Value) => string,
  ): FilterChipProps<NonNullable<DirectoryFilter[Key]>> {
    return {
      title: t(`directory.filters.${key as keyof DirectoryFilter}`),
      options: values.map((value) => ({ value, label: getLabel(value) })),
      value: filter[key] ?? undefined,
      onChange: (value) => onChange({ ...filter, [key]: value }),
    };
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <FilterChip {...getChipProps('kind', COACH_KINDS, (kind) => t(`kinds.${kind}`))} />
      <FilterChip {...getChipProps('cuisine', CUISINES, (id) => t(`common:cuisines.${id}`))} />
      <FilterChip {...getChipProps('maxPriceUsd', MAX_PRICE_FILTERS_USD, formatMaxPrice)} />
      <FilterChip {...getChipProps('language', COACH_LANGUAGES, (id) => t(`languages.${id}`))} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
