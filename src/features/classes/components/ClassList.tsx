import type { LiveClass } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components';

import { useClassTime } from '../hooks/useClassTime';
import { ClassRow } from './ClassRow';

interface ClassListProps {
  title: string;
  classes: readonly LiveClass[];
}

/** A titled card of classes on several dates. */
export function ClassList({ title, classes }: ClassListProps): ReactElement {
  const now = useClassTime();
  return (
    <ListGroup title={title}>
      {classes.map((liveClass) => (
        <ClassRow key={liveClass.id} liveClass={liveClass} now={now} showsDate />
      ))}
    </ListGroup>
  );
}
