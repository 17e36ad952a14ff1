import { MAX_REMINDER_TIMES, type ReminderTopic, type TimeOfDay } from '@sorrel/domain';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton, Row, SwitchRow, TimeDialog } from '@/components';
import { formatTimeOfDay } from '@/locales/format';
import { spacing } from '@/theme';

import { useReminder } from '../hooks/useReminder';
import { REMINDER_APPEARANCE } from '../reminderAppearance';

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
          {times.map((time) => {
            const labels = { topic: name, time: formatTimeOfDay(time) };
            return (
              <Row key={time} gap="none">
                <Chip
                  icon={Clock}
                  label={labels.time}
                  accessibilityLabel={t('changeTime', labels)}
                  onPress={() => setDialog({ editedTime: time })}
                />
                {times.length > 1 && (
                  <IconButton
                    variant="plain"
                    icon={X}
                    label={t('removeTime', labels)}
                    onPress={() => setTimes(omitTime(time))}
                  />
                )}
              </Row>
            );
          })}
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
