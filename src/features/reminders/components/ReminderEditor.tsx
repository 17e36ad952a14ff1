import { MAX_REMINDER_TIMES, type ReminderTopic, type TimeOfDay } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Row, SwitchRow, TimeDialog } from '@/components';
import { spacing } from '@/theme';

import { useReminder } from '../hooks/useReminder';
import { REMINDER_APPEARANCE } from '../reminderAppearance';
import { TimeChip } from './TimeChip';

export function ReminderEditor({ topic }: { topic: ReminderTopic }): ReactElement {
  const { t } = useTranslation('reminders');
  const { enabled, times, setEnabled, setTimes } = useReminder(topic);
  // `editedTime` is absent while a time is being added.
  const [dialog, setDialog] = useState<{ editedTime?: TimeOfDay }>();
  const name = t(`topics.${topic}`);
  const omitTime = (time?: TimeOfDay): TimeOfDay[] => times.filter((other) => other !== time);

  return (
    <View>
      <SwitchRow
        {...REMINDER_APPEARANCE[topic]}
        title={name}
        subtitle={enabled ? t('timeCount', { count: times.length }) : t('off')}
        isOn={enabled}
        onChange={(isOn) => void setEnabled(isOn)}
      />
      {enabled && (
        <Row wrap style={styles.times}>
          {times.map((time) => (
            <TimeChip
              key={time}
              topicName={name}
              time={time}
              onPress={() => setDialog({ editedTime: time })}
              onRemove={times.length > 1 ? () => void setTimes(omitTime(time)) : undefined}
            />
          ))}
          {times.length < MAX_REMINDER_TIMES[topic] && (
            <Chip
              icon={Plus}
              label={t('addTime')}
              accessibilityLabel={t('addTimeLabel', { topic: name })}
              onPress={() => setDialog({})}
            />
          )}
        </Row>
      )}
      <TimeDialog
        isOpen={dialog !== undefined}
        onClose={() => setDialog(undefined)}
        title={t('dialogTitle', { topic: name })}
        value={dialog?.editedTime}
        onChange={(time) => void setTimes([...omitTime(dialog?.editedTime), time])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ times: { paddingBottom: spacing.md } });
