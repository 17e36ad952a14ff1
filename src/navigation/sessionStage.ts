import { createContext, use } from 'react';

import type { ProfileStatus } from '@/store/records/recordSelectors';

/** `signedOut`, or the profile status of the signed-in account. */
export type SessionStage = 'signedOut' | ProfileStatus;

export const SessionStageContext = createContext<SessionStage>('signedOut');

/** Returns a hook for the `if` option of a navigator group. */
export function createStageCondition(...stages: SessionStage[]): () => boolean {
  return function useIsStage(): boolean {
    return stages.includes(use(SessionStageContext));
  };
}
