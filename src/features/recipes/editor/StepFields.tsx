import { RECIPE_LIMITS } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, IconButton, SectionLabel } from '@/components';

import type { RecipeFormControl } from './recipeForm';

export function StepFields({ control }: { control: RecipeFormControl }): ReactElement {
  const { t } = useTranslation('recipes');
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  return (
    <>
      <SectionLabel title={t('detail.steps')} />
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`steps.${index}.text`}
          label={t('editor.step', { number: index + 1 })}
          multiline
          maxLength={RECIPE_LIMITS.stepLength}
          trailing={
            fields.length > 1 && (
              <IconButton
                variant="plain"
                icon={X}
                label={t('editor.removeStep', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < RECIPE_LIMITS.stepCount && (
        <Button
          variant="tinted"
          size="small"
          icon={Plus}
          label={t('editor.addStep')}
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}
