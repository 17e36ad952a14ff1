import { useNavigation } from '@react-navigation/native';
import type { IllustrationId, MealPlan } from '@sorrel/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, FoodTile, ListGroup, ListRow, Row, ScreenBody, Text } from '@/components';
import { isDownloadBlocked, RecipeDownloadBanner } from '@/components/recipes';
import { formatKcal } from '@/locales/format';
import { useStarterRecipes } from '@/store/catalog';
import { spacing } from '@/theme';

import type { PlanGeneration } from '../hooks/usePlanGeneration';
import { HouseholdRow } from './HouseholdRow';

const ARTWORK: { illustration: IllustrationId; size: number; rotate: string }[] = [
  { illustration: 'avocado', size: 72, rotate: '-8deg' },
  { illustration: 'pot_of_food', size: 96, rotate: '0deg' },
  { illustration: 'blueberries', size: 72, rotate: '8deg' },
];

interface EmptyWeekProps {
  plan: MealPlan;
  kcalTarget: number;
  generation: PlanGeneration;
  onChange: (plan: MealPlan) => void;
}

export function EmptyWeek({
  plan,
  kcalTarget,
  generation: { generateWeek, generateRemainingDays },
  onChange,
}: EmptyWeekProps): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { status, retryDownload } = useStarterRecipes();
  const isBlocked = isDownloadBlocked(status);
  return (
    <ScreenBody
      footer={
        <>
          {status === 'ready' && generateRemainingDays && (
            <Button
              variant="plain"
              size="small"
              label={t('empty.generateAll')}
              onPress={generateWeek}
            />
          )}
          {/* Meals on past days would add groceries, and leftovers that were never cooked. */}
          <Button
            icon={Sparkles}
            label={t(generateRemainingDays ? 'empty.generateRemaining' : 'empty.generate')}
            isLoading={status !== 'ready' && !isBlocked}
            isDisabled={isBlocked}
            onPress={generateRemainingDays ?? generateWeek}
          />
        </>
      }
    >
      <RecipeDownloadBanner status={status} retryDownload={retryDownload} />
      <Column align="center" justify="center" gap="sm" style={styles.introduction}>
        <Row style={styles.artwork}>
          {ARTWORK.map(({ rotate, ...tileProps }) => (
            <FoodTile
              key={tileProps.illustration}
              {...tileProps}
              style={{ transform: [{ rotate }] }}
            />
          ))}
        </Row>
        <Text variant="heading" role="heading" align="center">
          {t('empty.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('empty.message', { kcal: formatKcal(kcalTarget) })}
        </Text>
      </Column>
      <ListGroup>
        <HouseholdRow plan={plan} onChange={onChange} />
        <ListRow
          icon={BookOpen}
          title={t('empty.browse')}
          onPress={() => navigation.navigate('Recipes')}
        />
      </ListGroup>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, padding: spacing.lg },
  artwork: { marginBottom: spacing.md },
});
