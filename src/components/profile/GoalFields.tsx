import {
  calculateMinTargetWeightKg,
  findGoalIssue,
  type Goal,
  goalSchema,
  METRIC_UNITS,
} from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatWeeklyRate, formatWeight } from '@/locales/format';

import { Column } from '../base/Stack';
import { useIsCompact } from '../base/useIsCompact';
import { OptionCards } from '../controls/OptionCards';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Banner } from '../feedback/Banner';
import { Field } from '../fields/Field';
import { formatMinTargetWeight } from './formatMinTargetWeight';
import type { ProfileFieldsProps } from './useProfileForm';
import { WeightField } from './WeightField';

const WEEKLY_RATES_KG = [0.25, 0.5, 0.75, 1];
const GOAL_ICONS: Record<Goal, LucideIcon> = {
  lose: TrendingDown,
  keep: MoveRight,
  gain: TrendingUp,
};

interface TargetFieldsProps extends ProfileFieldsProps {
  goal: Goal;
  onKeepWeight: () => void;
}

function TargetFields({ control, goal, onKeepWeight }: TargetFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const [units = METRIC_UNITS, heightCm = 0, weightKg = 0, targetWeightKg] = useWatch({
    control,
    name: ['units', 'heightCm', 'weightKg', 'targetWeightKg'],
  });
  const weightTexts = {
    weight: formatWeight(weightKg || 0, units.weight),
    minWeight: formatMinTargetWeight(heightCm, units.weight),
  };
  const issue = targetWeightKg ? findGoalIssue({ goal, heightCm, weightKg, targetWeightKg }) : null;
  const hasNoWeightToLose =
    goal === 'lose' && weightKg > 0 && weightKg <= calculateMinTargetWeightKg(heightCm);

  return (
    <>
      {hasNoWeightToLose && (
        <Banner
          tone="primary"
          icon={Heart}
          title={t('underweight.title')}
          message={t('underweight.message', weightTexts)}
          action={{ label: t('underweight.action'), onPress: onKeepWeight }}
        />
      )}
      <WeightField
        control={control}
        name="targetWeightKg"
        label={t('targetWeight.label')}
        hint={t('targetWeight.hint', weightTexts)}
        errorMessage={issue ? t(`targetWeight.${issue}`, weightTexts) : undefined}
        unit={units.weight}
      />
      <Controller
        control={control}
        name="weeklyRateKg"
        render={({ field }) => (
          <Field label={t('rate.label')} hint={t('rate.hint')}>
            <SegmentedControl
              role="radio"
              accessibilityLabel={t('rate.label')}
              options={WEEKLY_RATES_KG.map((rateKg) => ({
                value: rateKg,
                label: formatWeeklyRate(rateKg, units.weight),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </>
  );
}

export function GoalFields({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const isCompact = useIsCompact();
  // The target's validity depends on the goal, so a new goal revalidates it.
  const { field, fieldState } = useController({
    control,
    name: 'goal',
    rules: { deps: 'targetWeightKg' },
  });
  const { value: goal, onChange } = field;
  const goalOptions = goalSchema.options.map((option) => ({
    value: option,
    icon: GOAL_ICONS[option],
    label: t(`goal.${option}.label`),
    // A small screen needs the height to show the target weight.
    description: isCompact ? undefined : t(`goal.${option}.description`),
  }));
  return (
    <Column gap="lg">
      <Field
        label={t('goal.label')}
        isLabelHidden={isCompact}
        error={fieldState.error && t('goal.error')}
      >
        <OptionCards
          accessibilityLabel={t('goal.label')}
          options={goalOptions}
          value={goal}
          onChange={onChange}
        />
      </Field>
      {goal && goal !== 'keep' && (
        <TargetFields control={control} goal={goal} onKeepWeight={() => onChange('keep')} />
      )}
    </Column>
  );
}
