import {
  calculateMealNutrients,
  listMealWarnings,
  type Meal,
  type MealPosition,
  type PlannerContext,
  type Recipe,
} from '@sorrel/domain';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListGroup, ListRow, NutrientTiles, Row, Sheet, SwitchRow } from '@/components';
import { formatKcal, formatNumber } from '@/locales/format';

import { RestrictionBanner } from '../../recipes/RestrictionBanner';
import { formatPosition } from '../formatMeal';
import { ComponentRow } from './ComponentRow';

interface MealDetailsProps {
  meal: Meal;
  context: PlannerContext;
  isReadOnly: boolean;
  onChange: (meal: Meal) => void;
  onRemove: (meal: Meal) => void;
  onOpenRecipe?: (recipe: Recipe) => void;
}

interface MealSheetProps extends Omit<MealDetailsProps, 'meal'> {
  /** `undefined` closes the sheet. */
  meal: Meal | undefined;
  dayKcal: number;
  onClose: () => void;
  onOpenSheet: (name: 'replace' | 'move', position: MealPosition) => void;
}

function MealDetails({
  meal,
  context,
  isReadOnly,
  onChange,
  onRemove,
  onOpenRecipe,
}: MealDetailsProps): ReactElement {
  const { t } = useTranslation('plan');
  const { side } = meal;
  return (
    <>
      <NutrientTiles nutrients={calculateMealNutrients(meal)} />
      <RestrictionBanner warnings={listMealWarnings(meal, context.restrictions)} />
      <ListGroup>
        <ComponentRow
          component={meal}
          onOpenRecipe={onOpenRecipe}
          onChangeServings={isReadOnly ? undefined : (servings) => onChange({ ...meal, servings })}
        />
        {side && (
          <ComponentRow
            component={side}
            onOpenRecipe={onOpenRecipe}
            onChangeServings={
              isReadOnly
                ? undefined
                : (servings) => onChange({ ...meal, side: { ...side, servings } })
            }
          />
        )}
      </ListGroup>
      {!isReadOnly && (
        <ListGroup>
          <SwitchRow
            icon={Lock}
            title={t('meal.lock')}
            subtitle={t('meal.lockHint')}
            isOn={meal.isLocked === true}
            onChange={(isLocked) => onChange({ ...meal, isLocked })}
          />
          {side && (
            <ListRow
              icon={CircleMinus}
              tone="neutral"
              title={t('meal.removeSide')}
              accessory={null}
              onPress={() => onChange({ ...meal, side: undefined })}
            />
          )}
          <ListRow
            icon={Trash}
            tone="neutral"
            title={t('meal.remove')}
            accessory={null}
            onPress={() => onRemove(meal)}
          />
        </ListGroup>
      )}
    </>
  );
}

export function MealSheet({
  meal,
  dayKcal,
  onClose,
  onOpenSheet,
  ...detailProps
}: MealSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <Sheet
      isOpen={meal !== undefined}
      onClose={onClose}
      title={meal ? formatPosition(meal) : ''}
      subtitle={t('meal.dayTotal', {
        total: formatNumber(dayKcal),
        target: formatKcal(detailProps.context.targets.kcalTarget),
      })}
      footer={
        meal &&
        !detailProps.isReadOnly && (
          <Row>
            <Button
              variant="tinted"
              label={t('meal.move')}
              onPress={() => onOpenSheet('move', meal)}
              style={styles.button}
            />
            <Button
              label={t('meal.replace')}
              onPress={() => onOpenSheet('replace', meal)}
              style={styles.button}
            />
          </Row>
        )
      }
    >
      {meal && <MealDetails meal={meal} {...detailProps} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
