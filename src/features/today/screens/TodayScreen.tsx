import type { MealSlot } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar, Row, Screen, Touchable } from '@/components';
import { useProfile, useSelectedDate } from '@/store';

import { DateHeading } from '../components/DateHeading';
import { MealList } from '../components/MealList';
import { NutritionCard } from '../components/NutritionCard';
import { SyncBanner } from '../components/SyncBanner';
import { WaterCard } from '../components/WaterCard';
import { WeekStrip } from '../components/WeekStrip';
import type { TodaySlots } from '../todaySlots';

/** Below this width at the default text size, the water and steps cards are stacked. */
const MIN_HALF_CARD_WIDTH = 132;

interface TodayScreenProps extends TodaySlots {
  onAddFood: (slot?: MealSlot) => void;
  onOpenSettings: () => void;
}

/** Subscribes to no log itself, so that a change renders only the card that shows it. */
export function TodayScreen({
  onAddFood,
  onOpenSettings,
  headerAccessory,
  topCards,
  stepsCard,
  habitCard,
  usualFoods,
  bottomCards,
  ...mealListSlots
}: TodayScreenProps): ReactElement {
  const { t } = useTranslation('today');
  const { displayName } = useProfile();
  const date = useSelectedDate();
  const { fontScale } = useWindowDimensions();
  const halfCardStyle = [styles.halfCard, { flexBasis: MIN_HALF_CARD_WIDTH * fontScale }];

  return (
    <Screen
      headerLeading={<DateHeading displayName={displayName} />}
      headerActions={
        <>
          {headerAccessory}
          <Touchable aria-label={t('openSettings')} onPress={onOpenSettings}>
            <Avatar name={displayName} tone="primary" />
          </Touchable>
        </>
      }
      toolbar={<WeekStrip />}
    >
      <SyncBanner />
      {topCards}
      <NutritionCard date={date} />
      <Row gap="md" align="stretch" wrap>
        <View style={halfCardStyle}>
          <WaterCard date={date} />
        </View>
        {stepsCard && <View style={halfCardStyle}>{stepsCard}</View>}
      </Row>
      {habitCard}
      {usualFoods}
      <MealList date={date} onAddFood={onAddFood} {...mealListSlots} />
      {bottomCards}
    </Screen>
  );
}

const styles = StyleSheet.create({ halfCard: { flexGrow: 1, flexShrink: 1 } });
