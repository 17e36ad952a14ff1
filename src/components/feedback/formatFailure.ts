import { CLASS_LIMITS, JOIN_LEAD_MINUTES } from '@sorrel/domain';

import { failures } from '@/locales/en';
import { i18n } from '@/locales/i18n';
import { getApiFailure } from '@/services/api/apiFailure';

const MESSAGE_VALUES = { leadMinutes: JOIN_LEAD_MINUTES, maxDays: CLASS_LIMITS.daysAhead.max };

function isKnownReason(reason: string): reason is keyof typeof failures.reasons {
  return reason in failures.reasons;
}

/** Explains a failed request; `error` is anything that `getApiFailure` accepts. */
export function formatFailure(error: unknown): string {
  const { kind, reason = '' } = getApiFailure(error);
  const defaultKey = kind === 'offline' ? 'offline' : 'unknown';
  return i18n.t(`failures:reasons.${isKnownReason(reason) ? reason : defaultKey}`, MESSAGE_VALUES);
}
