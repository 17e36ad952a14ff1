import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryPlaceholder } from '@/components';
import { useRefetchOnScreenFocus } from '@/store';

import { useListHostedClassesQuery } from '../classesApi';
import { ClassList } from './ClassList';

/** The classes section of the coach console. */
export function HostedClassesSection(): ReactElement {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const query = useListHostedClassesQuery();
  useRefetchOnScreenFocus(query.refetch);
  if (!query.data) return <QueryPlaceholder query={query} rowCount={2} />;
  return (
    <ClassList title={t('hosting.section')} classes={query.data}>
      <ListRow
        icon={CalendarPlus}
        title={t('hosting.schedule')}
        subtitle={t('hosting.scheduleSubtitle')}
        onPress={() => navigation.navigate('ClassEditor', {})}
      />
    </ClassList>
  );
}
