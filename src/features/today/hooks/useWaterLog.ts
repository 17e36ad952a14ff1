import { convertToMl, type LocalDate, type VolumeUnit } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { playImpactHaptic, useToast } from '@/components';
import { formatVolume } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';
import {
  type MemberRecord,
  useProfile,
  useRecordActions,
  useRecordsOnDate,
  useTargets,
} from '@/store';

export interface WaterLog {
  entries: MemberRecord<'waterEntry'>[];
  totalMl: number;
  goalMl: number;
  unit: VolumeUnit;
  /** `volume` is in `unit`. */
  addWater: (volume: number) => Promise<void>;
  removeEntry: (entry: MemberRecord<'waterEntry'>) => Promise<void>;
}

export function useWaterLog(date: LocalDate): WaterLog {
  const { t } = useTranslation('today');
  const { clock } = useServices();
  const actions = useRecordActions();
  const showToast = useToast();
  const unit = useProfile().units.volume;
  const { records: entries } = useRecordsOnDate('waterEntry', date);

  return {
    entries,
    totalMl: entries.reduce((totalMl, entry) => totalMl + entry.data.ml, 0),
    goalMl: useTargets(date).waterMl,
    unit,
    async addWater(volume) {
      const ml = convertToMl(volume, unit);
      playImpactHaptic();
      const onUndo = await actions.saveRecord('waterEntry', { date, ml, loggedAt: clock.now() });
      showToast({ message: t('water.added', { amount: formatVolume(ml, unit) }), onUndo });
    },
    async removeEntry(entry) {
      const onUndo = await actions.deleteRecord(entry);
      const amount = formatVolume(entry.data.ml, unit);
      showToast({ message: t('water.removed', { amount }), onUndo });
    },
  };
}
