import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface DoubleTapGuard {
  isBlocked: boolean;
  blockTaps: () => void;
}

/** For content that appears under the finger, where the second tap of a double tap would press it. */
export function useDoubleTapGuard({ isInitiallyBlocked = false } = {}): DoubleTapGuard {
  const [isBlocked, setIsBlocked] = useState(isInitiallyBlocked);
  useEffect(() => {
    if (!isBlocked) return;
    const timeoutId = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isBlocked]);
  return { isBlocked, blockTaps: () => setIsBlocked(true) };
}
