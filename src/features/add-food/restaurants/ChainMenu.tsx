import {
  getDefaultAmount,
  MAX_SEARCH_QUERY_LENGTH,
  type RestaurantChain,
  type RestaurantMenu,
} from '@sorrel/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import SearchX from 'lucide-react-native/icons/search-x';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  Banner,
  Chip,
  Column,
  FilterBar,
  IconButton,
  QueryPlaceholder,
  Row,
  SearchField,
  Text,
  useBackHandler,
} from '@/components';
import { formatKcal } from '@/locales/format';
import { useRestaurantMenuQuery } from '@/store/catalog';
import { spacing } from '@/theme';

import { AddableFoodRow } from '../components/AddableFoodRow';
import { CardList } from '../components/CardList';
import { FoodDetailsSheet } from '../components/FoodDetailsSheet';
import type { TypedMealDraft } from '../draft/useMealDraft';
import { useServingActions } from '../draft/useServingActions';
import { filterMenu } from './filterMenu';
import { formatChainSummary } from './formatChain';

const NO_CATEGORIES: RestaurantMenu['categories'] = [];

interface ChainMenuProps {
  chain: RestaurantChain;
  draft: TypedMealDraft;
  onBack: () => void;
}

export function ChainMenu({ chain, draft, onBack }: ChainMenuProps): ReactElement {
  const { t } = useTranslation('addFood');
  const [text, setText] = useState('');
  const [categoryName, setCategoryName] = useState<string>();
  // Fixed when the filter is turned on, so that adding an item does not remove rows.
  const [maxKcal, setMaxKcal] = useState<number>();
  const query = useDeferredValue(text).trim();
  const { actions, details } = useServingActions(draft, Keyboard.dismiss);
  const menuQuery = useRestaurantMenuQuery(chain.id);
  const categories = menuQuery.data?.categories ?? NO_CATEGORIES;
  const allFoods = useMemo(() => categories.flatMap(({ foods }) => foods), [categories]);
  const sections = useMemo(
    () => filterMenu(categories, allFoods, { query, categoryName, maxKcal }),
    [categories, allFoods, query, categoryName, maxKcal],
  );
  const isFilteredOut =
    menuQuery.data !== undefined && sections.every(({ items }) => items.length === 0);
  useBackHandler(true, onBack);

  function clearFilters(): void {
    setText('');
    setCategoryName(undefined);
    setMaxKcal(undefined);
  }

  return (
    <>
      <Row style={styles.toolbar}>
        <IconButton icon={ArrowLeft} label={t('restaurants.back')} onPress={onBack} />
        <SearchField
          label={t('restaurants.searchMenu')}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          style={styles.field}
        />
      </Row>
      <FilterBar>
        <Chip
          role="checkbox"
          icon={Target}
          label={
            maxKcal === undefined
              ? t('restaurants.fits')
              : t('restaurants.fitsSummary', { kcal: formatKcal(maxKcal) })
          }
          isSelected={maxKcal !== undefined}
          onPress={() =>
            setMaxKcal(maxKcal === undefined ? Math.max(draft.remainingKcal, 0) : undefined)
          }
        />
        {!query &&
          categories.length > 1 &&
          categories.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === categoryName}
              onPress={() => setCategoryName(name === categoryName ? undefined : name)}
            />
          ))}
      </FilterBar>
      <CardList
        key={categoryName}
        sections={sections}
        header={
          isFilteredOut ? undefined : (
            <Column gap="none" style={styles.heading}>
              <Text variant="heading" role="heading">
                {chain.name}
              </Text>
              <Text variant="supporting">{formatChainSummary(chain)}</Text>
            </Column>
          )
        }
        renderItem={(food) => (
          <AddableFoodRow
            serving={{ food, amount: getDefaultAmount(food) }}
            origin={null}
            actions={actions}
          />
        )}
        emptyState={
          isFilteredOut ? (
            <Banner
              icon={SearchX}
              message={t('restaurants.noItems', { name: chain.name })}
              action={{ label: t('restaurants.clearFilters'), onPress: clearFilters }}
            />
          ) : (
            <QueryPlaceholder query={menuQuery} rowCount={5} />
          )
        }
      />
      <FoodDetailsSheet
        {...details}
        subtitle={t('restaurants.itemOrigin', { brand: chain.name, year: chain.menuYear })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  field: { flex: 1 },
  heading: { paddingVertical: spacing.sm },
});
