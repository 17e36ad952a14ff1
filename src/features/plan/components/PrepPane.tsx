import { useNavigation } from '@react-navigation/native';
import {
  type CookingBatch,
  createPrepSchedule,
  getComponentAmount,
  MAX_REFRIGERATED_DAYS,
  type MealPlan,
} from '@sorrel/domain';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  FoodTile,
  Icon,
  ListGroup,
  ListRow,
  Row,
  ScreenBody,
  Text,
} from '@/components';
import { formatPosition } from '@/components/plan';
import { formatFoodAmount, formatQuantity, formatRelativeDate } from '@/locales/format';
import { useCurrentDate } from '@/store';
import { spacing } from '@/theme';

import { UnsuitableMealsBanner } from './UnsuitableMealsBanner';

function BatchRow({ batch }: { batch: CookingBatch }): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { recipe, servings, portions } = batch;
  const details = [
    formatFoodAmount(getComponentAmount(batch)),
    recipe.minutes !== undefined && formatQuantity(recipe.minutes, 'min'),
  ];
  return (
    <ListRow
      leading={<FoodTile illustration={recipe.illustration} />}
      title={recipe.title}
      subtitle={details.filter(Boolean).join(' · ')}
      accessory={null}
      onPress={() => navigation.navigate('Recipe', { recipe, servings })}
    >
      <Row wrap gap="xs" style={styles.portions}>
        {portions.map((portion) => {
          const position = formatPosition(portion, 'weekdayShort');
          return portion.isFrozen ? (
            <Badge
              key={position}
              tone="water"
              icon={Snowflake}
              label={t('prep.frozen', { position })}
            />
          ) : (
            <Badge key={position} tone="neutral" label={position} />
          );
        })}
      </Row>
    </ListRow>
  );
}

interface PrepPaneProps {
  plan: MealPlan;
  onOpenMeals: () => void;
}

export function PrepPane({ plan, onOpenMeals }: PrepPaneProps): ReactElement {
  const { t } = useTranslation('plan');
  const currentDate = useCurrentDate();
  const prepDays = useMemo(() => createPrepSchedule(plan), [plan]);
  const [isEarlierShown, setIsEarlierShown] = useState(false);
  const upcomingDays = prepDays.filter(({ date }) => date >= currentDate);
  const shownDays = isEarlierShown || upcomingDays.length === 0 ? prepDays : upcomingDays;
  const batches = shownDays.flatMap((day) => day.batches);
  // A dish and its side are two batches for one meal.
  const mealCount = new Set(
    batches.flatMap(({ portions }) => portions.map(({ date, slot }) => `${date} ${slot}`)),
  ).size;

  if (batches.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          illustration="pot_of_food"
          title={t('prep.emptyTitle')}
          message={t('prep.emptyMessage')}
          action={{ label: t('prep.openMeals'), onPress: onOpenMeals }}
        />
      </ScreenBody>
    );
  }
  return (
    <ScreenBody>
      <UnsuitableMealsBanner plan={plan} onOpenMeals={onOpenMeals} />
      <Card tone="primary">
        <Row gap="md">
          <Icon icon={CookingPot} size={28} color="primary" />
          <Column flex={1} gap="none">
            <Text variant="rowTitle">
              {t('prep.summary', { count: batches.length, mealCount })}
            </Text>
            <Text variant="supporting">{t('prep.household', { count: plan.householdSize })}</Text>
          </Column>
        </Row>
      </Card>
      {shownDays.length < prepDays.length && (
        <Button
          variant="plain"
          size="small"
          label={t('prep.showEarlier')}
          onPress={() => setIsEarlierShown(true)}
        />
      )}
      {shownDays.map((day) => (
        <ListGroup key={day.date} title={formatRelativeDate(day.date, currentDate, 'full')}>
          {day.batches.map((batch, batchIndex) => (
            <BatchRow key={batchIndex} batch={batch} />
          ))}
        </ListGroup>
      ))}
      <Text variant="supporting">{t('prep.safety', { days: MAX_REFRIGERATED_DAYS })}</Text>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ portions: { marginTop: spacing.xs } });
