import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listLocalDates,
  type LocalDate,
} from '@sorrel/domain';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button, playSelectionHaptic, Text, Touchable } from '@/components';
import { formatDate, formatNumber } from '@/locales/format';
import { useCurrentDate, useIsDateLogged, useSelectDate, useSelectedDate } from '@/store';
import { createStyles, radius, sizes, spacing } from '@/theme';

const SWIPE_DISTANCE = 24;
const MAX_FONT_SCALE = 1.2;

interface DayButtonProps {
  date: LocalDate;
  currentDate: LocalDate;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ date, currentDate, isSelected, onPress }: DayButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('today');
  const isLogged = useIsDateLogged(date);
  const isFuture = date > currentDate;
  const dateText = formatDate(date, 'full');
  return (
    <Touchable
      aria-label={isLogged ? t('calendar.loggedDay', { date: dateText }) : dateText}
      aria-selected={isSelected}
      disabled={isFuture}
      onPress={onPress}
      style={[styles.day, date === currentDate && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant="label"
        weight="medium"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text
        variant="heading"
        weight={isFuture ? 'regular' : 'semibold'}
        color={isSelected ? 'onPrimary' : isFuture ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatNumber(Number(date.slice(-2)))}
      </Text>
      <View
        style={[styles.dot, isLogged && (isSelected ? styles.selectedDot : styles.loggedDot)]}
      />
    </Touchable>
  );
}

/** The week of the selected date. A horizontal swipe moves to the previous or next week. */
export function WeekStrip(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('today');
  const currentDate = useCurrentDate();
  const selectedDate = useSelectedDate();
  const selectDate = useSelectDate();
  const weekDates = listLocalDates(getWeekStart(selectedDate), DAYS_PER_WEEK);
  // On a narrow screen the strip extends into the gutters, to keep seven full touch targets.
  const spareWidth =
    useWindowDimensions().width - 2 * spacing.gutter - DAYS_PER_WEEK * sizes.touchTarget;

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .onEnd(({ translationX }) => {
          playSelectionHaptic();
          selectDate(addLocalDays(selectedDate, translationX > 0 ? -DAYS_PER_WEEK : DAYS_PER_WEEK));
        }),
    [selectDate, selectedDate],
  );

  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View style={[styles.week, { marginHorizontal: Math.min(0, spareWidth / 2) }]}>
          {weekDates.map((date) => (
            <DayButton
              key={date}
              date={date}
              currentDate={currentDate}
              isSelected={date === selectedDate}
              onPress={() => selectDate(date)}
            />
          ))}
        </View>
      </GestureDetector>
      {!weekDates.includes(currentDate) && (
        <Button
          variant="tinted"
          size="small"
          label={t('calendar.backToToday')}
          onPress={() => selectDate(currentDate)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radius.button,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dot: { width: 4, height: 4, borderRadius: radius.pill },
  loggedDot: { backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
