import { clampNumber, getClassEndsAt, type LiveClass } from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar, Row, Text } from '@/components';

/** How far a live class is through its scheduled length. */
export function ClassProgress({
  liveClass,
  now,
}: {
  liveClass: LiveClass;
  now: number;
}): ReactElement {
  const { t } = useTranslation('classes');
  const { durationMin } = liveClass;
  // A coach can start early and run late.
  const minutes = clampNumber(
    Math.ceil((getClassEndsAt(liveClass) - now) / millisecondsInMinute),
    0,
    durationMin,
  );
  return (
    <Row gap="md">
      <ProgressBar
        progress={1 - minutes / durationMin}
        label={t('room.progress')}
        style={{ flex: 1 }}
      />
      <Text variant="supporting" isTabular>
        {minutes > 0 ? t('room.minutesLeft', { minutes }) : t('room.wrappingUp')}
      </Text>
    </Row>
  );
}
