import {
  COACH_KINDS,
  COACH_LANGUAGES,
  CUISINES,
  type DirectoryFilter,
  MAX_PRICE_FILTERS_USD,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar, FilterChip, type FilterChipProps } from '@/components';
import { formatUsd } from '@/components/coaching';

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
    <FilterBar>
      <FilterChip {...getChipProps('kind', COACH_KINDS, (kind) => t(`kinds.${kind}`))} />
      <FilterChip {...getChipProps('cuisine', CUISINES, (id) => t(`common:cuisines.${id}`))} />
      <FilterChip {...getChipProps('maxPriceUsd', MAX_PRICE_FILTERS_USD, formatMaxPrice)} />
      <FilterChip {...getChipProps('language', COACH_LANGUAGES, (id) => t(`languages.${id}`))} />
    </FilterBar>
  );
}
