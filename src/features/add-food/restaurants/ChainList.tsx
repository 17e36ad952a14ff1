import { filterByName, MAX_SEARCH_QUERY_LENGTH, type RestaurantChain } from '@sorrel/domain';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  type CardSection,
  Avatar,
  EmptyState,
  ListRow,
  QueryPlaceholder,
  SearchField,
} from '@/components';
import { useRestaurantChainsQuery } from '@/store/catalog';
import { sizes, spacing } from '@/theme';

import { CardList } from '../components/CardList';
import { formatChainSummary } from './formatChain';

interface ChainListProps {
  /** Most recently opened first. */
  recentIds: readonly string[];
  onSelect: (chain: RestaurantChain) => void;
  onSearchDish: () => void;
}

export function ChainList({ recentIds, onSelect, onSearchDish }: ChainListProps): ReactElement {
  const { t } = useTranslation('addFood');
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const chainsQuery = useRestaurantChainsQuery();

  function createSections(chains: readonly RestaurantChain[]): CardSection<RestaurantChain>[] {
    if (query) return [{ items: filterByName(chains, query, ({ name }) => name) }];
    const recentChains = recentIds.flatMap((id) => chains.filter((chain) => chain.id === id));
    return [
      { title: t('restaurants.recent'), items: recentChains },
      { title: t('restaurants.all'), items: chains },
    ];
  }

  return (
    <>
      <SearchField
        label={t('restaurants.searchChains')}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <CardList
        sections={createSections(chainsQuery.data ?? [])}
        renderItem={(chain) => (
          <ListRow
            leading={<Avatar name={chain.name} size={sizes.tile} />}
            title={chain.name}
            subtitle={formatChainSummary(chain)}
            onPress={() => onSelect(chain)}
          />
        )}
        emptyState={
          chainsQuery.data ? (
            <EmptyState
              illustration="takeout_box"
              title={t('restaurants.noChainsTitle')}
              message={t('restaurants.noChainsMessage')}
              action={{ label: t('restaurants.searchDish'), onPress: onSearchDish }}
            />
          ) : (
            <QueryPlaceholder query={chainsQuery} rowCount={6} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
