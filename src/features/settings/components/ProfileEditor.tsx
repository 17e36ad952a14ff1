import type { ProfileDraft, ProfileSectionSchema } from '@sorrel/domain';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Screen, Sheet } from '@/components';
import { type ProfileFieldsProps, TargetSummary } from '@/components/profile';
import { formatKcal } from '@/locales/format';
import { useCurrentDate, useTargets } from '@/store';

import { useProfileEditor } from '../hooks/useProfileEditor';

interface ProfileEditorProps {
  title: string;
  schema: ProfileSectionSchema;
  fieldGroups: ComponentType<ProfileFieldsProps>[];
  initialValues?: ProfileDraft;
}

export function ProfileEditor({
  title,
  schema,
  fieldGroups,
  initialValues,
}: ProfileEditorProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { kcalTarget } = useTargets(useCurrentDate());
  const { control, submitForm, pendingProfile, cancelPendingProfile, saveProfile } =
    useProfileEditor(schema, initialValues);
  return (
    <Screen title={title} footer={<Button label={t('common:actions.save')} onPress={submitForm} />}>
      <Column gap="lg">
        {fieldGroups.map((FieldGroup, groupIndex) => (
          <FieldGroup key={groupIndex} control={control} />
        ))}
      </Column>
      <Sheet
        isOpen={pendingProfile !== null}
        onClose={cancelPendingProfile}
        title={t('newTargets.title')}
        subtitle={t('newTargets.subtitle', { kcal: formatKcal(kcalTarget) })}
        footer={
          pendingProfile && (
            <>
              <Button
                label={t('newTargets.accept')}
                onPress={() => saveProfile(pendingProfile, { updatesTargets: true })}
              />
              <Button
                variant="plain"
                size="small"
                label={t('newTargets.decline')}
                onPress={() => saveProfile(pendingProfile, { updatesTargets: false })}
              />
            </>
          )
        }
      >
        {pendingProfile && <TargetSummary profile={pendingProfile} />}
      </Sheet>
    </Screen>
  );
}
