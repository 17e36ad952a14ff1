import Check from 'lucide-react-native/icons/check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Column,
  Icon,
  playImpactHaptic,
  Row,
  Sheet,
  SheetFooter,
  Text,
  Touchable,
  useChangeAnnouncement,
} from '@/components';
import { useCurrentDate, useProfile, useSelectedDate } from '@/store';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { formatHabitReason } from '../formatHabitReason';
import { useDailyHabit } from '../hooks/useDailyHabit';

const MARK_SIZE = 28;

export function HabitCard(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('habits');
  const date = useSelectedDate();
  const currentDate = useCurrentDate();
  const { units } = useProfile();
  const dailyHabit = useDailyHabit(date, currentDate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useChangeAnnouncement(isSheetOpen ? dailyHabit?.habit.text : undefined);
  if (!dailyHabit) return null;

  const { habit, setDone, swapHabit } = dailyHabit;
  const isToday = date === currentDate;
  const label = t(isToday ? 'todayLabel' : 'pastLabel');

  async function toggleDone(): Promise<void> {
    playImpactHaptic();
    setIsSheetOpen(false);
    await setDone(!habit.done);
  }

  return (
    <Card tone="accent" isFlush>
      <Row gap="none" style={styles.row}>
        <Touchable
          aria-label={t('detailsLabel', { text: habit.text })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.content}
        >
          <Icon icon={Sparkles} color="accent" />
          <Column flex={1} gap="xs">
            <Text variant="label" color="accent">
              {label}
            </Text>
            <Text variant="rowTitle" weight="medium">
              {habit.text}
            </Text>
          </Column>
        </Touchable>
        <Touchable
          role="checkbox"
          aria-label={habit.text}
          aria-checked={habit.done}
          onPress={() => void toggleDone()}
          style={styles.checkbox}
        >
          <View style={[styles.mark, habit.done && styles.checkedMark]}>
            {habit.done && <Icon icon={Check} size={16} color="accentTint" strokeWidth={3} />}
          </View>
        </Touchable>
      </Row>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={label}>
        <Text variant="title">{habit.text}</Text>
        <Card tone="accent">
          <Text variant="label" color="accent">
            {t('why')}
          </Text>
          <Text>{formatHabitReason(habit, units.volume)}</Text>
        </Card>
        <SheetFooter>
          <Button
            variant={habit.done ? 'neutral' : 'filled'}
            label={t(habit.done ? 'markNotDone' : 'markDone')}
            onPress={toggleDone}
          />
          {isToday && !habit.done && (
            <Button
              variant="plain"
              size="small"
              icon={Shuffle}
              label={t('swap')}
              onPress={swapHabit}
            />
          )}
        </SheetFooter>
      </Sheet>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingRight: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  checkedMark: { backgroundColor: colors.accent },
}));
