import {
  type CoachAccount,
  type CoachDetail,
  type CoachPlan,
  type CoachSummary,
  findLowestPricedPlan,
} from '@sorrel/domain';

import type { CoachDocument } from './coachDocument';

export function toCoachPlan({
  id,
  title,
  description,
  weeks,
  priceUsd,
  active,
}: CoachPlan): CoachPlan {
  return { id, title, description, weeks, priceUsd, active };
}

export function toCoachSummary(coach: CoachDocument): CoachSummary {
  const plan = findLowestPricedPlan(coach.plans);
  return {
    id: coach.userId,
    name: coach.name,
    kind: coach.kind,
    photoId: coach.photoId,
    headline: coach.headline,
    cuisines: coach.cuisines,
    languages: coach.languages,
    specialties: coach.specialties,
    rating: coach.ratingCount > 0 ? coach.ratingSum / coach.ratingCount : undefined,
    ratingCount: coach.ratingCount,
    lowestPrice: plan && { priceUsd: plan.priceUsd, weeks: plan.weeks },
  };
}

export function toCoachDetail(coach: CoachDocument): CoachDetail {
  return {
    ...toCoachSummary(coach),
    bio: coach.bio,
    credentials: coach.credentials,
    plans: coach.plans.filter(({ active }) => active).map(toCoachPlan),
  };
}

export function toCoachAccount(coach: CoachDocument): CoachAccount {
  return {
    ...toCoachDetail(coach),
    plans: coach.plans.map(toCoachPlan),
    status: coach.status,
    statusChangedAt: coach.statusChangedAt,
    decisionReason: coach.decisionReason,
  };
}
