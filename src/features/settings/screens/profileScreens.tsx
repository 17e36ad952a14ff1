import {
  bodySectionSchema,
  createAboutSectionSchema,
  foodSectionSchema,
  goalSectionSchema,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SkeletonList } from '@/components';
import { AboutFields, BodyFields, FoodFields, GoalFields } from '@/components/profile';
import { useCurrentDate, useLatestRecords } from '@/store';

import { ProfileEditor } from '../components/ProfileEditor';

/** One form, because a new height or weight can invalidate the goal. */
const bodyAndGoalSchema = bodySectionSchema.and(goalSectionSchema);

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const schema = createAboutSectionSchema(useCurrentDate());
  return <ProfileEditor title={t('about.title')} schema={schema} fieldGroups={[AboutFields]} />;
}

export function EditGoalScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { records: weightEntries, isLoading } = useLatestRecords('weightEntry', 1);
  const latestWeightKg = weightEntries.at(-1)?.data.kg;
  if (isLoading) {
    return (
      <Screen title={t('goal.title')}>
        <SkeletonList />
      </Screen>
    );
  }
  return (
    <ProfileEditor
      title={t('goal.title')}
      schema={bodyAndGoalSchema}
      fieldGroups={[GoalFields, BodyFields]}
      initialValues={latestWeightKg === undefined ? undefined : { weightKg: latestWeightKg }}
    />
  );
}

export function EditFoodPreferencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ProfileEditor title={t('food.title')} schema={foodSectionSchema} fieldGroups={[FoodFields]} />
  );
}
