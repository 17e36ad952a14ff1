import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListClassesInfiniteQuery } from '../classesApi';
import { ClassList } from './ClassList';

const MAX_CLASS_COUNT = 5;

/** The upcoming classes on a coach's profile. */
export function CoachClassesSection({ coachId }: { coachId: string }): ReactElement | null {
  const { t } = useTranslation('classes');
  const classes = useListClassesInfiniteQuery({ coachId }).currentData?.pages[0]?.items ?? [];
  return classes.length > 0 ? (
    <ClassList title={t('upcoming')} classes={classes} maxCount={MAX_CLASS_COUNT} />
  ) : null;
}
