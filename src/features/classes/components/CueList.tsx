import type { ClassCue } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, SectionLabel, Text, useChangeAnnouncement } from '@/components';
import { formatTime } from '@/locales/format';

/** The newest cue comes first, large enough to read from an exercise mat. */
export function CueList({
  cues,
  isHost,
}: {
  cues: readonly ClassCue[];
  isHost: boolean;
}): ReactElement {
  const { t } = useTranslation('classes');
  const [latestCue, ...earlierCues] = [...cues].reverse();
  useChangeAnnouncement(latestCue?.text);
  return (
    <>
      <SectionLabel title={t(isHost ? 'room.hostCues' : 'room.cues')} />
      <Card tone={latestCue && 'primary'}>
        {latestCue ? (
          <Text variant="heading">{latestCue.text}</Text>
        ) : (
          <Text color="textSecondary">{t(isHost ? 'room.noHostCues' : 'room.noCues')}</Text>
        )}
      </Card>
      {earlierCues.length > 0 && (
        <Card>
          {earlierCues.map(({ id, text, at }) => (
            <Row key={id} gap="md" align="baseline">
              <Text color="textSecondary" style={{ flex: 1 }}>
                {text}
              </Text>
              <Text variant="supporting" isTabular>
                {formatTime(at)}
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
