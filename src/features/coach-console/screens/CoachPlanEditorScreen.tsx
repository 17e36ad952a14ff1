import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import {
  COACH_PLAN_LIMITS,
  type CoachPlan,
  type CoachPlanInput,
  coachPlanInputSchema,
  PLAN_WEEK_OPTIONS,
  PRICE_TIERS_USD,
} from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  Banner,
  Button,
  Chip,
  Field,
  FormTextField,
  Row,
  Screen,
  SegmentedControl,
  useDiscardGuard,
  useFailureToast,
} from '@/components';
import { formatListPrice, useStorePrices } from '@/components/coaching';

import { useSaveCoachPlanMutation, useSetCoachPlanActiveMutation } from '../coachConsoleApi';
import { SubmitFooter } from '../components/SubmitFooter';

const NEW_PLAN: CoachPlanInput = { title: '', description: '', weeks: 4, priceUsd: 19 };

export function CoachPlanEditorScreen({
  route,
}: StaticScreenProps<{ plan?: CoachPlan }>): ReactElement {
  const { t } = useTranslation(['coachConsole', 'coaching', 'failures']);
  const navigation = useNavigation();
  const reportFailure = useFailureToast();
  const { plan } = route.params;
  const [planId] = useState(() => plan?.id ?? createUuid());
  const [savePlan, { error }] = useSaveCoachPlanMutation();
  const [setPlanActive] = useSetCoachPlanActiveMutation();
  const { control, handleSubmit, formState } = useForm<CoachPlanInput>({
    resolver: zodResolver(coachPlanInputSchema),
    defaultValues: plan ?? NEW_PLAN,
  });
  const weeks = useController({ control, name: 'weeks' }).field;
  const price = useController({ control, name: 'priceUsd' }).field;
  const { isUnavailable } = useStorePrices();
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  async function submitPlan(input: CoachPlanInput): Promise<void> {
    if ((await savePlan({ planId, plan: input })).error) return;
    allowRemoval();
    navigation.goBack();
  }

  async function toggleActive(): Promise<void> {
    if (await reportFailure(setPlanActive({ planId, active: !plan?.active }))) navigation.goBack();
  }

  return (
    <Screen
      title={t(plan ? 'plans.editTitle' : 'plans.newTitle')}
      footer={
        <SubmitFooter
          label={t('plans.save')}
          onSubmit={handleSubmit(submitPlan)}
          hasFieldErrors={Object.keys(formState.errors).length > 0}
          error={error}
        />
      }
    >
      {(['title', 'description'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          multiline={name === 'description'}
          label={t(`plans.${name}`)}
          maxLength={COACH_PLAN_LIMITS[name].max}
          errorMessage={t('fields.lengthError', { ...COACH_PLAN_LIMITS[name] })}
        />
      ))}
      <Field label={t('plans.weeks')}>
        <SegmentedControl
          role="radio"
          accessibilityLabel={t('plans.weeks')}
          options={PLAN_WEEK_OPTIONS.map((value) => ({
            value,
            label: t('coaching:price.weeks', { weeks: value }),
          }))}
          value={weeks.value}
          onChange={weeks.onChange}
        />
      </Field>
      <Field label={t('plans.price')} hint={plan && t('plans.priceHint')}>
        <Row wrap role="radiogroup" aria-label={t('plans.price')}>
          {PRICE_TIERS_USD.map((priceUsd) => (
            <Chip
              key={priceUsd}
              role="radio"
              label={formatListPrice({ priceUsd, weeks: weeks.value })}
              isSelected={priceUsd === price.value}
              onPress={() => price.onChange(priceUsd)}
            />
          ))}
        </Row>
      </Field>
      {isUnavailable({ priceUsd: price.value, weeks: weeks.value }) && (
        <Banner message={t('failures:reasons.purchase_unavailable')} />
      )}
      {plan && (
        <Button
          variant="neutral"
          label={t(plan.active ? 'plans.retire' : 'plans.offerAgain')}
          onPress={toggleActive}
        />
      )}
    </Screen>
  );
}
