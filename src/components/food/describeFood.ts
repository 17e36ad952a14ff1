import type { Food } from '@sorrel/domain';

import { i18n } from '@/locales/i18n';

/** Returns the brand, or how the nutrients were obtained when they are not from a table. */
export function describeFoodOrigin({ brand, source }: Food): string | undefined {
  if (brand) return brand;
  if (source === 'dish' || source === 'custom' || source === 'ai' || source === 'recipe') {
    return i18n.t(`foodPicker:origins.${source}`);
  }
  return undefined;
}
