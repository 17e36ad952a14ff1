import type { RestaurantChain } from '@sorrel/domain';

import { formatNumber } from '@/locales/format';
import { i18n } from '@/locales/i18n';

export function formatChainSummary({ itemCount, menuYear }: RestaurantChain): string {
  return i18n.t('addFood:restaurants.chainSummary', {
    count: itemCount,
    itemCount: formatNumber(itemCount),
    year: menuYear,
  });
}
