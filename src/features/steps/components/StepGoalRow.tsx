import { zodResolver } from '@hookform/resolvers/zod';
import { STEP_GOAL_LIMITS, stepGoalFieldsSchema } from '@sorrel/domain';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormNumberField, ListRow, Sheet, SheetFooter } from '@/components';
import { formatNumber } from '@/locales/format';
import { useRecordActions, useStepGoal } from '@/store';

const STEP_GOAL_RECORD_ID = 'stepGoal';

function StepGoalForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation('steps');
  const { saveRecord } = useRecordActions();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(stepGoalFieldsSchema),
    defaultValues: { steps: useStepGoal() },
  });
  const saveGoal = handleSubmit(async (goal) => {
    await saveRecord('stepGoal', goal, STEP_GOAL_RECORD_ID);
    onSaved();
  });
  return (
    <>
      <FormNumberField
        control={control}
        name="steps"
        isInteger
        label={t('goal.field')}
        hint={t('goal.hint')}
        limits={STEP_GOAL_LIMITS}
      />
      <SheetFooter>
        <Button label={t('goal.save')} onPress={saveGoal} />
      </SheetFooter>
    </>
  );
}

export function StepGoalRow(): ReactElement {
  const { t } = useTranslation('steps');
  const goal = useStepGoal();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        icon={Target}
        tone="accent"
        title={t('settings.goal')}
        subtitle={t('settings.goalValue', { steps: formatNumber(goal) })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={t('settings.goal')}>
        <StepGoalForm onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
