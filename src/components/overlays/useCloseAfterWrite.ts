import { useNavigation } from '@react-navigation/native';

import type { Undo } from '@/store';

import { playImpactHaptic } from '../base/haptics';
import { useToast } from './ToastProvider';
import { useDiscardGuard } from './useDiscardGuard';

/** Guards an edited form, and returns the function that closes it after a write, offering Undo. */
export function useCloseAfterWrite(isDirty: boolean): (undo: Undo, message: string) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  const { allowRemoval } = useDiscardGuard(isDirty);
  return (undo, message) => {
    playImpactHaptic();
    showToast({ message, onUndo: undo });
    allowRemoval();
    navigation.goBack();
  };
}
