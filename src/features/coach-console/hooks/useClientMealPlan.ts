import { createMealPlan, type LocalDate, type MealPlan } from '@sorrel/domain';
import { useMemo, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useAssignMealPlanMutation, useGetClientMealPlanQuery } from '../coachConsoleApi';

interface Draft {
  plan: MealPlan;
  /** New for each edit and kept for a retry, so that the member gets one message for one plan. */
  messageId: string;
}

export interface ClientMealPlan {
  query: { isError: boolean; isFetching: boolean; refetch: () => unknown };
  /** The draft, else the assigned plan, else an empty week; `undefined` until loaded. */
  plan: MealPlan | undefined;
  assignedAt: number | undefined;
  hasDraft: boolean;
  /** Whether any week has edits that are not assigned. */
  hasAnyDraft: boolean;
  editPlan: (plan: MealPlan) => void;
  /** Resolves to whether the draft was assigned. */
  assignDraft: () => Promise<boolean>;
  assignError: unknown;
}

export function useClientMealPlan(memberId: string, weekStart: LocalDate): ClientMealPlan {
  const query = useGetClientMealPlanQuery({ memberId, weekStart });
  const [assignMealPlan, { error: assignError }] = useAssignMealPlanMutation();
  const [drafts, setDrafts] = useState<Partial<Record<LocalDate, Draft>>>({});
  const emptyPlan = useMemo(() => createMealPlan(weekStart), [weekStart]);
  const draft = drafts[weekStart];
  const assigned = query.currentData;

  async function assignDraft(): Promise<boolean> {
    if (!draft || (await assignMealPlan({ memberId, ...draft })).error) return false;
    await query.refetch();
    setDrafts((current) =>
      current[weekStart] === draft ? { ...current, [weekStart]: undefined } : current,
    );
    return true;
  }

  return {
    query,
    plan: draft?.plan ?? (assigned === null ? emptyPlan : assigned?.plan),
    assignedAt: assigned?.assignedAt,
    hasDraft: draft !== undefined,
    hasAnyDraft: Object.values(drafts).some(Boolean),
    editPlan: (plan) =>
      setDrafts((current) => ({ ...current, [plan.date]: { plan, messageId: createUuid() } })),
    assignDraft,
    assignError,
  };
}
