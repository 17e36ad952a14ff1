import { useNavigation } from '@react-navigation/native';
import {
  type CookingBatch,
  createPrepSchedule,
  getComponentAmount,
  MAX_REFRIGERATED_DAYS,
  type MealPlan,
} from '@sorrel/domain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  EmptyState,
  FoodTile,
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
    t('prep.amount', {
      amount: formatFoodAmount(getComponentAmount(batch)),
      count: portions.length,
    }),
    recipe.minutes !== undefined && formatQuantity(recipe.minutes, 'min'),
  ];
  return (
    <ListRow
      leading={<FoodTile illustration={recipe.illustration} />}
      title={recipe.title}
      subtitle={details.filter(Boolean).join(' · ')}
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
  const batchCount = prepDays.flatMap(({ batches }) => batches).length;

  if (batchCount === 0) {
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
      <Text variant="supporting">
        {t('prep.summary', { count: batchCount })}{' '}
        {t('prep.household', { count: plan.householdSize })}
      </Text>
      {prepDays.map(({ date, batches }) => (
        <ListGroup key={date} title={formatRelativeDate(date, currentDate, 'full')}>
          {batches.map((batch, batchIndex) => (
            <BatchRow key={batchIndex} batch={batch} />
          ))}
        </ListGroup>
      ))}
      <Text variant="supporting">{t('prep.safety', { days: MAX_REFRIGERATED_DAYS })}</Text>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ portions: { marginTop: spacing.xs } });
