import { useNavigation } from '@react-navigation/native';
import { canJoinClass, countFreeSpots, type LiveClass } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { playImpactHaptic, useFailureToast, useToast } from '@/components';
import { requestPermissionOnce } from '@/services/push/requestPermissionOnce';
import { useServices } from '@/services/ServicesContext';
import { useAccountId } from '@/store';

import { useSetClassRsvpMutation } from '../classesApi';

interface ClassActions {
  isHost: boolean;
  /** True when the caller has no spot and none is free. */
  isFull: boolean;
  canJoin: boolean;
  joinClass: () => void;
  toggleSpot: () => Promise<void>;
}

export function useClassActions(liveClass: LiveClass, now: number): ClassActions {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const { push } = useServices();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const [setRsvp] = useSetClassRsvpMutation();
  const classId = liveClass.id;
  const isHost = useAccountId() === liveClass.coachId;
  const isFull = !isHost && !liveClass.isGoing && countFreeSpots(liveClass) === 0;

  async function updateSpot(isGoing: boolean): Promise<void> {
    // The reminder, and any notice of a change, arrives as a push.
    if (isGoing) await requestPermissionOnce(push);
    if (!(await reportFailure(setRsvp({ classId, isGoing })))) return;
    playImpactHaptic();
    showToast(
      isGoing
        ? { message: t('spotSaved') }
        : { message: t('spotGivenUp'), onUndo: () => void updateSpot(true) },
    );
  }

  return {
    isHost,
    isFull,
    canJoin: canJoinClass(liveClass, now) && !isFull,
    joinClass: () => navigation.navigate('ClassRoom', { classId }),
    toggleSpot: () => updateSpot(!liveClass.isGoing),
  };
}
