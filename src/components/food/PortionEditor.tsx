import { calculateNutrients, type Food, type FoodAmount } from '@sorrel/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatMeasureName, formatNumber, formatQuantity } from '@/locales/format';
import { sizes } from '@/theme';

import { Column, Row } from '../base/Stack';
import { IconButton } from '../buttons/IconButton';
import { Chip } from '../controls/Chip';
import { NumberField } from '../fields/NumberField';
import {
  type AmountDraft,
  changeMeasure,
  getMeasureKey,
  listMeasures,
  type Measure,
  QUANTITY_RULES,
  stepQuantity,
  toAmount,
  toDraft,
} from './measures';
import { NutrientTiles } from './NutrientTiles';

interface PortionEditorProps {
  food: Food;
  /** Read at mount only. Change the `key` to edit another food. */
  initialAmount: FoodAmount;
  /** Receives `null` while the input is invalid; the editor shows the reason. */
  onChange: (amount: FoodAmount | null) => void;
  autoFocus?: boolean;
}

/** Edits an amount in grams, ounces, household portions or servings, with live nutrients. */
export function PortionEditor({
  food,
  initialAmount,
  onChange,
  autoFocus,
}: PortionEditorProps): ReactElement {
  const { t } = useTranslation(['portion', 'common']);
  const [measures] = useState(() => listMeasures(food, initialAmount));
  const [draft, setDraft] = useState(() => toDraft(initialAmount));
  const amount = toAmount(draft);
  const weightUnit = food.basis ?? 'g';

  function updateDraft(nextDraft: AmountDraft): void {
    setDraft(nextDraft);
    onChange(toAmount(nextDraft));
  }

  function formatUnit(measure: Measure): string {
    if (measure.unit === 'portion') return measure.portion.label;
    if (measure.unit === 'serving') return t('common:amounts.serving');
    return t(`common:units.${measure.unit === 'g' ? weightUnit : 'oz'}`);
  }

  function formatMeasure(measure: Measure): string {
    const label = formatUnit(measure);
    const servingGrams = measure.unit === 'serving' ? food.servingG : undefined;
    const grams = measure.unit === 'portion' ? measure.portion.grams : servingGrams;
    if (grams === undefined) return label;
    // "serving (1/2 cup)" would put two brackets in a row.
    const plainLabel = label.replace(/ \((.*)\)$/, ', $1');
    return t('measureWithWeight', {
      label: plainLabel,
      weight: formatQuantity(grams, weightUnit, 1),
    });
  }

  function formatError(): string {
    if (Number.isNaN(draft.quantity)) return t('common:validation.notANumber');
    const { min, max } = QUANTITY_RULES[draft.measure.unit];
    return t('common:validation.range', { min: formatNumber(min, 2), max: formatNumber(max, 2) });
  }

  return (
    <Column>
      <NutrientTiles nutrients={amount && calculateNutrients(food, amount)} />
      <Row align="flex-start">
        <NumberField
          label={t('amount')}
          isLabelHidden
          autoFocus={autoFocus}
          value={draft.quantity}
          onChange={(quantity) => updateDraft({ ...draft, quantity })}
          suffix={formatMeasureName(formatUnit(draft.measure), draft.quantity)}
          error={amount ? undefined : formatError()}
          style={styles.field}
        />
        <Row style={styles.steppers}>
          <IconButton
            icon={Minus}
            label={t('common:actions.decrease', { label: t('amount') })}
            onPress={() => updateDraft(stepQuantity(draft, -1))}
          />
          <IconButton
            icon={Plus}
            label={t('common:actions.increase', { label: t('amount') })}
            onPress={() => updateDraft(stepQuantity(draft, 1))}
          />
        </Row>
      </Row>
      {measures.length > 1 && (
        <Row wrap role="radiogroup" aria-label={t('unit')}>
          {measures.map((measure) => (
            <Chip
              key={getMeasureKey(measure)}
              role="radio"
              label={formatMeasure(measure)}
              isSelected={getMeasureKey(measure) === getMeasureKey(draft.measure)}
              onPress={() => updateDraft(changeMeasure(food, draft, measure))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, steppers: { height: sizes.control } });
