import { DAYS_PER_WEEK, getRangeStart, listLocalDates, type LocalDate } from '@sorrel/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Icon, Row, Text } from '@/components';
import { formatDate } from '@/locales/format';
import { useCurrentDate, useIsDateLogged } from '@/store';
import { createStyles, radius } from '@/theme';

const MARK_SIZE = 30;

function StreakDay({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('progress');
  const isLogged = useIsDateLogged(date);
  const weekday = formatDate(date, 'weekday');
  return (
    <Column
      accessible
      aria-label={isLogged ? t('streak.loggedDay', { weekday }) : weekday}
      flex={1}
      gap="xs"
      align="center"
    >
      <View style={[styles.mark, isToday && styles.current, isLogged && styles.logged]}>
        {isLogged && <Icon icon={Check} size={16} color="accentTint" strokeWidth={3} />}
      </View>
      <Text variant="caption" color={isToday ? 'text' : 'textSecondary'} maxFontSizeMultiplier={1}>
        {formatDate(date, 'weekdayShort')}
      </Text>
    </Column>
  );
}

/** The last seven days, with a mark on each that has a meal. */
export function StreakWeek(): ReactElement {
  const currentDate = useCurrentDate();
  return (
    <Row gap="none">
      {listLocalDates(getRangeStart(currentDate, DAYS_PER_WEEK), DAYS_PER_WEEK).map((date) => (
        <StreakDay key={date} date={date} isToday={date === currentDate} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  current: { borderWidth: 2, borderColor: colors.accent },
  logged: { backgroundColor: colors.accent },
}));
