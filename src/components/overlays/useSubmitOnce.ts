import { useRef } from 'react';

/**
 * Returns a function that runs only the first action passed to it. A sheet's buttons stay mounted
 * while it closes, and a second press would write again and replace the Undo of the first.
 */
export function useSubmitOnce(): (action: () => unknown) => void {
  const isSubmittedRef = useRef(false);
  return (action) => {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    void action();
  };
}
