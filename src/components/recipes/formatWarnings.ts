import type { RestrictionWarning } from '@sorrel/domain';

import { i18n } from '@/locales/i18n';

/** Hermes has no `Intl.ListFormat`. */
function formatList(names: readonly string[]): string {
  const last = names.at(-1) ?? '';
  return names.length < 2
    ? last
    : i18n.t('recipes:warnings.pair', { first: names.slice(0, -1).join(', '), last });
}

function formatWarning({ reason, restriction, ingredientNames }: RestrictionWarning): string {
  switch (reason) {
    case 'meat_with_dairy':
      return i18n.t('recipes:warnings.meat_with_dairy');
    case 'unverified':
      return i18n.t('recipes:warnings.unverified', {
        count: ingredientNames.length,
        ingredients: formatList(ingredientNames.map((name) => `“${name}”`)),
      });
    case 'excluded_ingredient':
      return i18n.t('recipes:warnings.excluded_ingredient', {
        restriction: i18n.t(`common:restrictions.${restriction}`),
        ingredients: formatList(
          ingredientNames.map((name) => name.charAt(0).toLowerCase() + name.slice(1)),
        ),
      });
  }
}

/** Returns one line for each distinct warning: unverified ingredients affect every restriction. */
export function formatWarnings(warnings: readonly RestrictionWarning[]): string {
  return [...new Set(warnings.map(formatWarning))].join('\n');
}
