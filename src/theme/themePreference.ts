import { createContext, use, useEffect, useMemo, useState } from 'react';
import { z } from 'zod';

import { useServices } from '@/services/ServicesContext';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** A device setting, so the key belongs to no account. */
const STORAGE_KEY = 'themePreference';
const storedPreferenceSchema = z.enum(THEME_PREFERENCES).catch('system');

interface ThemePreferenceState {
  /** `undefined` until it has been read from storage. */
  preference: ThemePreference | undefined;
  setPreference: (preference: ThemePreference) => void;
}

export const ThemePreferenceContext = createContext<ThemePreferenceState | null>(null);

export function useThemePreference(): ThemePreferenceState {
  const state = use(ThemePreferenceContext);
  if (!state) throw new Error('useThemePreference requires a ThemeProvider');
  return state;
}

export function useStoredThemePreference(): ThemePreferenceState {
  const { storage, crashReporter } = useServices();
  const [preference, setPreference] = useState<ThemePreference>();

  useEffect(() => {
    void storage
      .getItem(STORAGE_KEY)
      .catch((error: unknown) => crashReporter.recordError(error))
      .then((storedValue) => setPreference(storedPreferenceSchema.parse(storedValue)));
  }, [storage, crashReporter]);

  return useMemo(
    () => ({
      preference,
      setPreference: (nextPreference) => {
        setPreference(nextPreference);
        storage
          .setItem(STORAGE_KEY, nextPreference)
          .catch((error: unknown) => crashReporter.recordError(error));
      },
    }),
    [preference, storage, crashReporter],
  );
}
