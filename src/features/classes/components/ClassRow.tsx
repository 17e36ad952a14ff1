import { useNavigation } from '@react-navigation/native';
import { type LiveClass, toLocalDate } from '@sorrel/domain';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, ListRow, Text, useIsCompact } from '@/components';
import { formatDate, formatTime } from '@/locales/format';
import { useAccountId, useCurrentDate } from '@/store';
import { spacing } from '@/theme';

import { formatClassSummary, getCountdownMinutes } from '../classText';
import { useClassActions } from '../hooks/useClassActions';

interface ClassRowProps {
  liveClass: LiveClass;
  now: number;
  /** For a list that has no heading for each day. */
  showsDate?: boolean;
}

function ClassRowButton({ liveClass, now }: ClassRowProps): ReactElement | null {
  const { t } = useTranslation('classes');
  const { isHost, isFull, canJoin, joinClass, toggleSpot } = useClassActions(liveClass, now);
  const isCompact = useIsCompact();
  const getButtonProps = (
    action: 'join' | 'host' | 'saveSpot' | 'going' | 'full',
  ): Omit<ComponentProps<typeof Button>, 'onPress'> => ({
    size: 'small',
    variant: 'tinted',
    style: styles.button,
    label: t(`actions.${action}`),
    accessibilityLabel: t('actions.labelled', {
      action: t(`actions.${action}`),
      title: liveClass.title,
    }),
  });

  if (isFull) return <Button {...getButtonProps('full')} isDisabled onPress={toggleSpot} />;
  if (getCountdownMinutes(liveClass, now) !== undefined) {
    return (
      <Button
        {...getButtonProps(isHost ? 'host' : 'join')}
        variant="filled"
        isDisabled={!canJoin}
        onPress={joinClass}
      />
    );
  }
  if (isHost) return null;
  if (liveClass.isGoing)
    return (
      <Button
        {...getButtonProps('going')}
        icon={isCompact ? undefined : Check}
        onPress={toggleSpot}
      />
    );
  const label = t(isCompact ? 'actions.saveSpotShort' : 'actions.saveSpot');
  return <Button {...getButtonProps('saveSpot')} label={label} onPress={toggleSpot} />;
}

export function ClassRow({ liveClass, now, showsDate }: ClassRowProps): ReactElement {
  const navigation = useNavigation();
  const isHost = useAccountId() === liveClass.coachId;
  const { t } = useTranslation();
  const date = toLocalDate(liveClass.startsAt);
  const dateLabel = date === useCurrentDate() ? t('days.today') : formatDate(date, 'short');
  const time = formatTime(liveClass.startsAt);
  // A 12-hour time has its day period after a space.
  const timeLines = showsDate ? [dateLabel, time] : time.split(/\s/);
  // On a small phone, a date column would leave the title a few characters.
  const isDateInline = useIsCompact() && showsDate;
  return (
    <ListRow
      leading={
        !isDateInline && (
          <Column gap="none" style={showsDate ? styles.date : styles.time}>
            <Text variant="rowTitle" isTabular>
              {timeLines[0]}
            </Text>
            {timeLines.length > 1 && (
              <Text variant="supporting">{timeLines.slice(1).join(' ')}</Text>
            )}
          </Column>
        )
      }
      title={liveClass.title}
      subtitle={isDateInline ? timeLines.join(' · ') : undefined}
      onPress={() => navigation.navigate('ClassDetail', { classId: liveClass.id })}
      trailing={<ClassRowButton liveClass={liveClass} now={now} />}
    >
      <Text variant="supporting" numberOfLines={2}>
        {formatClassSummary(liveClass, now, isHost)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 44 },
  date: { minWidth: 60 },
  button: { maxWidth: '40%', paddingHorizontal: spacing.md },
});
