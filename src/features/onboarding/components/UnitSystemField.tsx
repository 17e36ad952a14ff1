import { METRIC_UNITS, US_UNITS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components';
import type { ProfileFieldsProps } from '@/components/profile';

export function UnitSystemField({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { field } = useController({ control, name: 'units' });
  return (
    <SegmentedControl
      role="radio"
      accessibilityLabel={t('units.label')}
      options={[
        { value: 'kg', label: t('units.metric') },
        { value: 'lb', label: t('units.us') },
      ]}
      value={field.value?.weight}
      onChange={(weightUnit) => field.onChange(weightUnit === 'kg' ? METRIC_UNITS : US_UNITS)}
    />
  );
}
