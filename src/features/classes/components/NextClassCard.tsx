import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefetchOnScreenFocus } from '@/store';

import { useListGoingClassesQuery } from '../classesApi';
import { ClassList } from './ClassList';

/** The Today card of a member who has saved a spot. */
export function NextClassCard(): ReactElement | null {
  const { t } = useTranslation('classes');
  const { data: classes = [], refetch } = useListGoingClassesQuery();
  useRefetchOnScreenFocus(refetch);
  return classes.length > 0 ? (
    <ClassList title={t('nextClass')} classes={classes} maxCount={1} />
  ) : null;
}
