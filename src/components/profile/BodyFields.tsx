import { type ActivityLevel, activityLevelSchema, METRIC_UNITS } from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../base/Stack';
import { OptionCards } from '../controls/OptionCards';
import { Field } from '../fields/Field';
import { HeightField } from './HeightField';
import type { ProfileFieldsProps } from './useProfileForm';
import { WeightField } from './WeightField';

const ACTIVITY_ICONS: Record<ActivityLevel, LucideIcon> = {
  sedentary: Armchair,
  light: Footprints,
  moderate: Bike,
  active: Dumbbell,
};

export function BodyFields({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const units = useWatch({ control, name: 'units' }) ?? METRIC_UNITS;
  const activityOptions = activityLevelSchema.options.map((activity) => ({
    value: activity,
    icon: ACTIVITY_ICONS[activity],
    ...t(`activity.${activity}`, { returnObjects: true }),
  }));
  return (
    <Column gap="lg">
      <Row gap="md" align="flex-start" wrap>
        <View style={units.height === 'cm' ? styles.halfWidth : styles.fullWidth}>
          <HeightField control={control} />
        </View>
        <View style={styles.halfWidth}>
          <WeightField
            control={control}
            name="weightKg"
            label={t('weight.label')}
            unit={units.weight}
          />
        </View>
      </Row>
      <Controller
        control={control}
        name="activity"
        render={({ field, fieldState }) => (
          <Field
            label={t('activity.label')}
            error={fieldState.error && t('activity.error')}
            isErrorAbove
          >
            <OptionCards
              accessibilityLabel={t('activity.label')}
              options={activityOptions}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
});
