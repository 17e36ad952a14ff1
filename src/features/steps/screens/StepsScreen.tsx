import type { StaticScreenProps } from '@react-navigation/native';
import { type LocalDate, STEP_COUNT_LIMITS } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DateField,
  FormNumberField,
  ListGroup,
  ProgressBar,
  Row,
  Screen,
  Text,
} from '@/components';
import { formatNumber, formatRelativeDate } from '@/locales/format';
import { useCurrentDate, useStepGoal } from '@/store';

import { StepGoalRow } from '../components/StepGoalRow';
import { StepSourceIssue } from '../components/StepSourceIssue';
import { StepSourceList } from '../components/StepSourceList';
import { useManualStepsForm } from '../hooks/useManualStepsForm';
import { useStepCount } from '../hooks/useStepCount';
import { useStepSources } from '../hooks/useStepSources';

export function StepsScreen({
  route,
}: StaticScreenProps<{ date?: LocalDate } | undefined>): ReactElement {
  const { t } = useTranslation('steps');
  const currentDate = useCurrentDate();
  const requestedDate = route.params?.date ?? currentDate;
  const [date, setDate] = useState(requestedDate < currentDate ? requestedDate : currentDate);
  const steps = useStepCount(date);
  const goal = useStepGoal();
  const { control, submit } = useManualStepsForm(date);
  const sources = useStepSources();
  const formattedValues = { steps: formatNumber(steps), goal: formatNumber(goal) };

  return (
    <Screen title={t('title')} footer={<Button label={t('manual.save')} onPress={submit} />}>
      {sources.items.map((item) => (
        <StepSourceIssue key={item.source.id} {...item} />
      ))}
      <Card>
        <Text variant="label">{formatRelativeDate(date, currentDate)}</Text>
        <Row align="baseline" wrap>
          <Text variant="display" isTabular>
            {formattedValues.steps}
          </Text>
          <Text color="textSecondary">{t('ofGoal', formattedValues)}</Text>
        </Row>
        <ProgressBar
          progress={steps / goal}
          color="accent"
          label={t('progress', formattedValues)}
        />
        <FormNumberField
          control={control}
          name="steps"
          isInteger
          label={t('manual.field')}
          limits={STEP_COUNT_LIMITS}
        />
        <DateField label={t('manual.date')} value={date} maxDate={currentDate} onChange={setDate} />
      </Card>
      <StepSourceList {...sources} />
      <ListGroup>
        <StepGoalRow />
      </ListGroup>
    </Screen>
  );
}
