import { type ChatThread, getProductId, isFreePlan, toLocalDate } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { formatFailure, useConfirm, useToast } from '@/components';
import { formatDate } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';

import { useCancelFreePlanMutation } from '../coachingApi';
import { useMirrorEntitlements } from './useEntitlements';

/** Returns a function that cancels the plan, or resumes a cancelled paid plan in the store. */
export function useCancellation({ member, coach, subscription }: ChatThread): () => Promise<void> {
  const { t } = useTranslation('coaching');
  const { billing } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const mirrorEntitlements = useMirrorEntitlements();
  const [cancelFreePlan] = useCancelFreePlanMutation();
  const { planId, planTitle, expiresAt, autoRenews, isCancelled } = subscription;

  async function manageInStore(): Promise<void> {
    const subject = { memberId: member.id, coachId: coach.id, planId };
    const productId = getProductId(subscription);
    await billing.manageSubscription({ ...subject, productId, expiresAt, autoRenews });
    await mirrorEntitlements(await billing.entitlement(member.id));
  }

  const confirmCancellation = (): Promise<boolean> =>
    confirm({
      title: t('subscriptions.cancelTitle', { title: planTitle }),
      message: t('subscriptions.cancelMessage', { date: formatDate(toLocalDate(expiresAt)) }),
      confirmLabel: t('subscriptions.confirmCancel'),
      cancelLabel: t('subscriptions.keep'),
    });

  return async () => {
    if (!isCancelled && !(await confirmCancellation())) return;
    try {
      if (isFreePlan(subscription)) await cancelFreePlan({ coachId: coach.id }).unwrap();
      else await manageInStore();
    } catch (error) {
      showToast({ message: formatFailure(error) });
    }
  };
}
