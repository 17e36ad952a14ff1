import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryPlaceholder, ScreenBody } from '@/components';
import { useRefetchOnScreenFocus } from '@/store';

import { useListHostedClassesQuery } from '../classesApi';
import { ClassList } from './ClassList';

/** The Classes pane of the coach console. */
export function HostedClassesPane(): ReactElement {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const query = useListHostedClassesQuery();
  useRefetchOnScreenFocus(query.refetch);
  const classes = query.data;
  return (
    <ScreenBody
      footer={
        <Button
          icon={Plus}
          label={t('hosting.schedule')}
          onPress={() => navigation.navigate('ClassEditor', {})}
        />
      }
    >
      {!classes && <QueryPlaceholder query={query} />}
      {classes?.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title={t('hosting.emptyTitle')}
          message={t('hosting.emptyMessage')}
        />
      )}
      {classes && classes.length > 0 && (
        <ClassList title={t('hosting.section')} classes={classes} />
      )}
    </ScreenBody>
  );
}
