import {
  type CoachSummary,
  isFreePlan,
  type PlanPrice,
  type Subscription,
  toLocalDate,
} from '@sorrel/domain';

import { formatDate } from '@/locales/format';
import { i18n } from '@/locales/i18n';

export function formatUsd(amount: number): string {
  return i18n.t('coaching:price.usd', { amount });
}

export function formatListPrice(price: PlanPrice): string {
  return isFreePlan(price) ? i18n.t('coaching:price.free') : formatUsd(price.priceUsd);
}

export function formatLanguages({ languages }: Pick<CoachSummary, 'languages'>): string {
  return languages.map((language) => i18n.t(`coaching:languages.${language}`)).join(', ');
}

/** Returns "Dietitian · English, Hindi". */
export function formatCoachSubtitle(coach: Pick<CoachSummary, 'kind' | 'languages'>): string {
  return `${i18n.t(`coaching:kinds.${coach.kind}`)} · ${formatLanguages(coach)}`;
}

export function formatTerm({ status, autoRenews, expiresAt }: Subscription): string {
  const date = formatDate(toLocalDate(expiresAt), 'short');
  if (status === 'expired') return i18n.t('coaching:term.ended', { date });
  if (status === 'cancelled') return i18n.t('coaching:term.cancelled', { date });
  return i18n.t(autoRenews ? 'coaching:term.renews' : 'coaching:term.ends', { date });
}
