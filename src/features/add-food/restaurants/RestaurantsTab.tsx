import type { RestaurantChain } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import type { AddFoodTabProps } from '@/components/food';
import { defineDeviceState, useDeviceState } from '@/store';

import type { TypedMealDraft } from '../draft/useMealDraft';
import { ChainList } from './ChainList';
import { ChainMenu } from './ChainMenu';

const MAX_RECENT_CHAIN_COUNT = 4;
const recentChainIdsState = defineDeviceState('recentChainIds', z.array(z.string()), []);

export function RestaurantsTab({
  draft,
  onSelectTab,
}: AddFoodTabProps & { draft: TypedMealDraft }): ReactElement {
  const [chain, setChain] = useState<RestaurantChain | null>(null);
  const [recentIds, setRecentIds] = useDeviceState(recentChainIdsState);

  function openChain(selectedChain: RestaurantChain): void {
    Keyboard.dismiss();
    setChain(selectedChain);
    setRecentIds((ids) =>
      [...new Set([selectedChain.id, ...ids])].slice(0, MAX_RECENT_CHAIN_COUNT),
    );
  }

  if (chain) return <ChainMenu chain={chain} draft={draft} onBack={() => setChain(null)} />;
  return (
    <ChainList
      recentIds={recentIds}
      onSelect={openChain}
      onSearchDish={() => onSelectTab('search')}
    />
  );
}
