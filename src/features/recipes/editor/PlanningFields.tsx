import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  SectionLabel,
  SelectField,
  Text,
  useCuisineOptions,
  useSlotOptions,
} from '@/components';

import type { RecipeFormControl } from './recipeForm';

const STORAGE_OPTIONS = ['none', 'fridge', 'freezer'] as const;

export function PlanningFields({ control }: { control: RecipeFormControl }): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const slotOptions = useSlotOptions();
  const cuisineOptions = useCuisineOptions();
  const { field: slots } = useController({ control, name: 'slots' });
  const { field: cuisine } = useController({ control, name: 'cuisine' });
  const { field: storage } = useController({ control, name: 'storage' });
  return (
    <>
      <SectionLabel title={t('editor.planning')} />
      <Text variant="supporting">{t('editor.planningHint')}</Text>
      <ChipGroup options={slotOptions} values={slots.value} onChange={slots.onChange} />
      <SelectField<typeof cuisine.value>
        label={t('editor.cuisine')}
        options={[{ value: 'none', label: t('editor.noCuisine') }, ...cuisineOptions]}
        value={cuisine.value}
        onChange={cuisine.onChange}
      />
      <SelectField
        label={t('editor.storage')}
        options={STORAGE_OPTIONS.map((value) => ({
          value,
          label: t(`editor.storageOptions.${value}`),
        }))}
        value={storage.value}
        onChange={storage.onChange}
      />
    </>
  );
}
