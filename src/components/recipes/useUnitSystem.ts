import type { UnitSystem } from '@sorrel/domain';

import { useProfile } from '@/store';

export function useUnitSystem(): UnitSystem {
  return useProfile().units.weight === 'kg' ? 'metric' : 'imperial';
}
