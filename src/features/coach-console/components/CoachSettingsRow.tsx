import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useGetAccountStatusQuery } from '@/store/server/accountStatusApi';

export function CoachSettingsRow(): ReactElement | null {
  const { t } = useTranslation('coachConsole');
  const navigation = useNavigation();
  const role = useGetAccountStatusQuery(undefined).data?.role;
  if (role === 'moderator') return null;
  const isCoach = role === 'coach';
  return (
    <ListRow
      icon={GraduationCap}
      title={t(isCoach ? 'title' : 'application.settingsTitle')}
      subtitle={t(isCoach ? 'today.noClients' : 'application.settingsSubtitle')}
      onPress={() => navigation.navigate(isCoach ? 'CoachConsole' : 'CoachApplication')}
    />
  );
}
