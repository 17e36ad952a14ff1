import { getClassStatus, isClassOpen, type LiveClass } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components';

import { useClassTime } from '../hooks/useClassTime';
import { ClassRow } from './ClassRow';

interface ClassListProps {
  title: string;
  classes: readonly LiveClass[];
  maxCount?: number;
}

/** A titled card of classes on several dates. A class leaves it as soon as it is over. */
export function ClassList({ title, classes, maxCount }: ClassListProps): ReactElement | null {
  const now = useClassTime();
  const openClasses = classes.filter((liveClass) => isClassOpen(getClassStatus(liveClass, now)));
  if (openClasses.length === 0) return null;
  return (
    <ListGroup title={title}>
      {openClasses.slice(0, maxCount).map((liveClass) => (
        <ClassRow key={liveClass.id} liveClass={liveClass} now={now} showsDate />
      ))}
    </ListGroup>
  );
}
