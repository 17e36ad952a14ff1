import { useToast } from '../overlays/ToastProvider';
import { formatCoachingFailure } from './formatCoaching';

/** Returns a function that awaits a mutation, shows its failure and reports whether it succeeded. */
export function useFailureToast(): (request: PromiseLike<{ error?: unknown }>) => Promise<boolean> {
  const showToast = useToast();
  return async (request) => {
    const { error } = await request;
    if (error) showToast({ message: formatCoachingFailure(error) });
    return !error;
  };
}
