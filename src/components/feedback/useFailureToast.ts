import { useToast } from '../overlays/ToastProvider';
import { formatFailure } from './formatFailure';
import { useFailureAction } from './useFailureAction';

/** Returns a function that awaits a mutation, shows its failure and resolves to whether it succeeded. */
export function useFailureToast(): (request: PromiseLike<{ error?: unknown }>) => Promise<boolean> {
  const showToast = useToast();
  const getFailureAction = useFailureAction();
  return async (request) => {
    const { error } = await request;
    if (error) showToast({ message: formatFailure(error), action: getFailureAction(error) });
    return !error;
  };
}
