import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateDialog, Icon, Row, Text, Touchable, useIsCompact } from '@/components';
import { formatDate, formatRelativeDate } from '@/locales/format';
import { useCurrentDate, useSelectDate, useSelectedDate } from '@/store';

const MAX_FONT_SCALE = 1.5;

/** The selected date above a greeting. Pressing it opens a calendar. */
export function DateHeading({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation('today');
  const currentDate = useCurrentDate();
  const date = useSelectedDate();
  const selectDate = useSelectDate();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const isCompact = useIsCompact();
  const isToday = date === currentDate;
  const dateText = formatDate(date, isCompact ? 'medium' : isToday ? 'withWeekday' : 'withYear');
  const title = isToday
    ? t('greeting', { name: displayName.replace(/\s.*/, '') })
    : formatRelativeDate(date, currentDate, 'weekday');

  return (
    <>
      <Touchable
        aria-label={t('calendar.open', { date: `${title}, ${dateText}` })}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.heading}
      >
        <Row gap="xs">
          <Text
            variant="supporting"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.date}
          >
            {dateText}
          </Text>
          <Icon icon={ChevronDown} size={14} color="textSecondary" />
        </Row>
        <Text
          variant={isCompact ? 'heading' : 'title'}
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
      </Touchable>
      <DateDialog
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title={t('calendar.title')}
        value={date}
        maxDate={currentDate}
        onChange={selectDate}
      />
    </>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1 }, date: { flexShrink: 1 } });
