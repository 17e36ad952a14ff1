import {
  heightUnitSchema,
  type UnitPreferences,
  volumeUnitSchema,
  weightUnitSchema,
} from '@sorrel/domain';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, ListRow, SegmentedControl, Sheet } from '@/components';
import { useProfile, useRecordActions } from '@/store';

const UNIT_CHOICES = [
  { dimension: 'weight', units: weightUnitSchema.options },
  { dimension: 'height', units: heightUnitSchema.options },
  { dimension: 'volume', units: volumeUnitSchema.options },
] as const;

export function UnitsRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const profile = useProfile();
  const { saveProfile } = useRecordActions();
  const [isOpen, setIsOpen] = useState(false);

  function getUnitLabel(unit: UnitPreferences[keyof UnitPreferences]): string {
    return unit === 'ft_in' ? t('units.ft_in') : t(`common:units.${unit}`);
  }

  return (
    <>
      <ListRow
        icon={Ruler}
        tone="protein"
        title={t('units.title')}
        subtitle={UNIT_CHOICES.map(({ dimension }) => getUnitLabel(profile.units[dimension])).join(
          ' · ',
        )}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('units.title')}>
        {UNIT_CHOICES.map(({ dimension, units }) => (
          <Field key={dimension} label={t(`units.${dimension}`)}>
            <SegmentedControl
              role="radio"
              accessibilityLabel={t(`units.${dimension}`)}
              options={units.map((unit) => ({ value: unit, label: getUnitLabel(unit) }))}
              value={profile.units[dimension]}
              onChange={(unit) =>
                void saveProfile({ ...profile, units: { ...profile.units, [dimension]: unit } })
              }
            />
          </Field>
        ))}
      </Sheet>
    </>
  );
}
