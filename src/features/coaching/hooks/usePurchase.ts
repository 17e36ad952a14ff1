import { type CoachPlan, getProductId, isFreePlan } from '@sorrel/domain';
import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { type ApiFailure, getApiFailure, useAccountId } from '@/store';

import {
  useCheckPurchaseMutation,
  useMirrorEntitlementMutation,
  useSetDiarySharingMutation,
  useStartFreePlanMutation,
} from '../coachingApi';
import { useMirrorEntitlements } from './useEntitlements';

type PurchaseOutcome = 'subscribed' | 'cancelled' | ApiFailure;

interface Purchase {
  /** Resolves to whether the member now has a plan with the coach. */
  startPlan: (sharesDiary: boolean) => Promise<boolean>;
  failure: ApiFailure | undefined;
  /** The store has charged, and the server has not confirmed yet. */
  isInterrupted: boolean;
}

const INTERRUPTION: ApiFailure = { kind: 'retryable', reason: 'purchase_interrupted' };

export function usePurchase(coachId: string, plan: CoachPlan): Purchase {
  const { billing } = useServices();
  const memberId = useAccountId();
  const mirrorEntitlements = useMirrorEntitlements();
  const [checkPurchase] = useCheckPurchaseMutation();
  const [startFreePlan] = useStartFreePlanMutation();
  const [mirrorEntitlement] = useMirrorEntitlementMutation();
  const [setDiarySharing] = useSetDiarySharingMutation();
  const [failure, setFailure] = useState<ApiFailure>();
  const selection = { coachId, planId: plan.id };
  const [unconfirmedEntitlement, setUnconfirmedEntitlement] = useState<string>();

  async function confirmPurchase(
    signedEntitlement: string,
    sharesDiary: boolean,
  ): Promise<PurchaseOutcome> {
    const { error } = await mirrorEntitlement({ signedEntitlement, sharesDiary });
    const isRetryable = error !== undefined && getApiFailure(error).kind !== 'final';
    setUnconfirmedEntitlement(isRetryable ? signedEntitlement : undefined);
    if (!error) return 'subscribed';
    return isRetryable ? INTERRUPTION : getApiFailure(error);
  }

  async function buyPaidPlan(sharesDiary: boolean): Promise<PurchaseOutcome> {
    if (unconfirmedEntitlement) return confirmPurchase(unconfirmedEntitlement, sharesDiary);
    const productId = getProductId(plan);
    // An earlier payment is mirrored first, so that the check refuses to charge for it again.
    await mirrorEntitlements(await billing.entitlement(memberId));
    await checkPurchase({ ...selection, productId }).unwrap();

    const result = await billing.purchase(productId, { ...selection, memberId });
    if (result.status === 'cancelled') return 'cancelled';
    if (result.status !== 'purchased')
      return { kind: 'final', reason: `purchase_${result.status}` };

    return confirmPurchase(result.signedEntitlement, sharesDiary);
  }

  async function requestPlan(sharesDiary: boolean): Promise<PurchaseOutcome> {
    try {
      if (!isFreePlan(plan)) return await buyPaidPlan(sharesDiary);
      await startFreePlan({ ...selection, sharesDiary }).unwrap();
      return 'subscribed';
    } catch (error) {
      if (getApiFailure(error).reason !== 'already_subscribed') throw error;
      await setDiarySharing({ coachId, sharesDiary }).unwrap();
      return 'subscribed';
    }
  }

  async function startPlan(sharesDiary: boolean): Promise<boolean> {
    const outcome = await requestPlan(sharesDiary).catch(getApiFailure);
    setFailure(typeof outcome === 'string' ? undefined : outcome);
    return outcome === 'subscribed';
  }

  return { startPlan, failure, isInterrupted: unconfirmedEntitlement !== undefined };
}
