import { useRef, useState } from 'react';

export type PressHandler = () => unknown;

export interface Action {
  label: string;
  onPress: PressHandler;
}

/** Ignores further presses while a promise returned by `onPress` is pending. */
export function usePendingPress(onPress: PressHandler): {
  isPending: boolean;
  handlePress: () => void;
} {
  const [isPending, setIsPending] = useState(false);
  // State is stale for a second press within the same render.
  const isPendingRef = useRef(false);

  function updatePending(nextIsPending: boolean): void {
    isPendingRef.current = nextIsPending;
    setIsPending(nextIsPending);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.finally(() => updatePending(false));
  }

  return { isPending, handlePress };
}
