import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type CoachAccount, type CoachApplication, coachApplicationSchema } from '@sorrel/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  ListGroup,
  ListRow,
  QueryPlaceholder,
  Screen,
  useDiscardGuard,
  useToast,
} from '@/components';

import { useGetCoachAccountQuery, useUpdateCoachProfileMutation } from '../coachConsoleApi';
import { CoachFields } from '../components/CoachFields';
import { CoachPhotoEditor } from '../components/CoachPhotoEditor';
import { SubmitFooter } from '../components/SubmitFooter';

function CoachProfileForm({ account }: { account: CoachAccount }): ReactElement {
  const { t } = useTranslation(['coachConsole', 'coaching', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const [updateProfile, { error }] = useUpdateCoachProfileMutation();
  const { control, handleSubmit, formState } = useForm<CoachApplication>({
    resolver: zodResolver(coachApplicationSchema),
    defaultValues: account,
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  async function saveProfile(profile: CoachApplication): Promise<void> {
    if ((await updateProfile(profile)).error) return;
    showToast({ message: t('profile.saved') });
    allowRemoval();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('profile.title')}
      headerActions={
        <IconButton
          icon={Eye}
          label={t('profile.preview')}
          onPress={() => navigation.navigate('CoachProfile', { coachId: account.id })}
        />
      }
      footer={
        <SubmitFooter
          label={t('common:actions.save')}
          onSubmit={handleSubmit(saveProfile)}
          hasFieldErrors={Object.keys(formState.errors).length > 0}
          error={error}
        />
      }
    >
      <CoachPhotoEditor account={account} />
      <CoachFields control={control} />
      <ListGroup footnote={t('profile.reviewed')}>
        <ListRow
          icon={BadgeCheck}
          title={t(`coaching:kinds.${account.kind}`)}
          subtitle={account.credentials}
        />
      </ListGroup>
    </Screen>
  );
}

export function CoachProfileEditorScreen(): ReactElement {
  const { t } = useTranslation('coachConsole');
  const query = useGetCoachAccountQuery(undefined);
  if (query.data) return <CoachProfileForm account={query.data} />;
  return (
    <Screen title={t('profile.title')}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
