import {
  COACH_KINDS,
  COACH_LANGUAGES,
  COACH_LIMITS,
  CUISINES,
  type DirectoryFilter,
  MAX_PRICE_FILTERS_USD,
} from '@sorrel/domain';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  FilterBar,
  FilterChip,
  type FilterChipProps,
  IconButton,
  Row,
  SearchField,
} from '@/components';
import { formatUsd } from '@/components/coaching';
import { spacing } from '@/theme';

interface DirectoryFiltersProps {
  filter: DirectoryFilter;
  onChange: (filter: DirectoryFilter) => void;
  /** `undefined` while the search field is closed. */
  searchText: string | undefined;
  onSearchTextChange: (searchText: string | undefined) => void;
}

export function DirectoryFilters({
  filter,
  onChange,
  searchText,
  onSearchTextChange,
}: DirectoryFiltersProps): ReactElement {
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
    <>
      {searchText !== undefined && (
        <Row gap="none" style={styles.search}>
          <SearchField
            autoFocus
            label={t('directory.search')}
            maxLength={COACH_LIMITS.name.max}
            value={searchText}
            onChangeText={onSearchTextChange}
            style={styles.field}
          />
          <Button
            variant="plain"
            size="small"
            label={t('common:actions.cancel')}
            accessibilityLabel={t('directory.closeSearch')}
            onPress={() => onSearchTextChange(undefined)}
          />
        </Row>
      )}
      <FilterBar>
        {searchText === undefined && (
          <IconButton
            icon={Search}
            label={t('directory.search')}
            onPress={() => onSearchTextChange('')}
          />
        )}
        <FilterChip {...getChipProps('kind', COACH_KINDS, (kind) => t(`kinds.${kind}`))} />
        <FilterChip {...getChipProps('cuisine', CUISINES, (id) => t(`common:cuisines.${id}`))} />
        <FilterChip {...getChipProps('maxPriceUsd', MAX_PRICE_FILTERS_USD, formatMaxPrice)} />
        <FilterChip {...getChipProps('language', COACH_LANGUAGES, (id) => t(`languages.${id}`))} />
      </FilterBar>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingLeft: spacing.gutter, paddingRight: spacing.xs, paddingBottom: spacing.sm },
  field: { flex: 1 },
});
