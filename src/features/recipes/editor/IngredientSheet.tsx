import {
  calculateRecipeNutrients,
  DIET_TAGS,
  type DietTag,
  type Food,
  GRAMS_PER_OUNCE,
  type Ingredient,
  INGREDIENT_GRAMS_LIMITS,
  ingredientSchema,
  roundToDigits,
} from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipGroup,
  Field,
  NumberField,
  NutrientTiles,
  Row,
  Sheet,
} from '@/components';
import { formatShoppingUnit } from '@/components/recipes';
import { formatGrams, formatNumber } from '@/locales/format';

const NO_TAG = 'none';

export interface IngredientSelection {
  ingredient: Ingredient;
  /** Household measures of the food that the ingredient was created from. */
  portions?: Food['portions'];
}

interface IngredientFormProps {
  selection: IngredientSelection;
  confirmLabel: string;
  onConfirm: (ingredient: Ingredient) => void;
}

interface IngredientSheetProps extends Omit<IngredientFormProps, 'selection'> {
  /** `undefined` closes the sheet. */
  selection: IngredientSelection | undefined;
  onClose: () => void;
}

type Measure = Food['portions'][number];

function listMeasures({ ingredient, portions = [] }: IngredientSelection): [Measure, ...Measure[]] {
  const unit = ingredient.food?.unit;
  const shoppingMeasures =
    unit && unit.name !== 'g'
      ? [{ label: formatShoppingUnit(unit.name, 1), grams: unit.grams }]
      : [];
  return [
    { label: formatShoppingUnit('g', 1), grams: 1 },
    { label: formatShoppingUnit('oz', 1), grams: GRAMS_PER_OUNCE },
    ...shoppingMeasures,
    ...portions,
  ];
}

/** `undefined` means unknown contents; an empty list means that no tag applies. */
function DietTagField({
  tags,
  onChange,
}: {
  tags: DietTag[] | undefined;
  onChange: (tags: DietTag[] | undefined) => void;
}): ReactElement {
  const { t } = useTranslation('recipes');
  const hasNoTag = tags?.length === 0;

  function changeValues(values: (DietTag | typeof NO_TAG)[]): void {
    if (values.length === 0) onChange(undefined);
    else if (!hasNoTag && values.includes(NO_TAG)) onChange([]);
    else onChange(values.filter((value) => value !== NO_TAG));
  }

  return (
    <Field label={t('editor.contents')} hint={t('editor.contentsHint')}>
      <ChipGroup<DietTag | typeof NO_TAG>
        options={[
          { value: NO_TAG, label: t('editor.noTags') },
          ...DIET_TAGS.map((tag) => ({ value: tag, label: t(`dietTags.${tag}`) })),
        ]}
        values={hasNoTag ? [NO_TAG] : (tags ?? [])}
        onChange={changeValues}
      />
    </Field>
  );
}

function IngredientForm({ selection, confirmLabel, onConfirm }: IngredientFormProps): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const { name, food } = selection.ingredient;
  const [measures] = useState(() => listMeasures(selection));
  const [measure, setMeasure] = useState(measures[0]);
  const [quantity, setQuantity] = useState<number | null>(selection.ingredient.grams);
  const [dietTags, setDietTags] = useState(food?.dietTags);
  const [isTagFieldOpen, setIsTagFieldOpen] = useState(false);
  const grams = roundToDigits((quantity ?? 0) * measure.grams, 1);
  const ingredient = ingredientSchema.safeParse({
    name,
    grams,
    food: food && { ...food, dietTags },
  }).data;
  // A curated ingredient has its own aisle, and its tags are not the member's to change.
  const hasEditableTags =
    food !== undefined && (food.dietTags === undefined || food.aisle === 'other');

  function changeMeasure(nextMeasure: Measure): void {
    setMeasure(nextMeasure);
    setQuantity(ingredient ? roundToDigits(grams / nextMeasure.grams, 2) : null);
  }

  function formatError(): string {
    if (Number.isNaN(quantity)) return t('common:validation.notANumber');
    return t('common:validation.range', {
      min: formatNumber(INGREDIENT_GRAMS_LIMITS.min, 1),
      max: formatGrams(INGREDIENT_GRAMS_LIMITS.max),
    });
  }

  return (
    <>
      {food && (
        <NutrientTiles
          nutrients={
            ingredient ? calculateRecipeNutrients({ ingredients: [ingredient], servings: 1 }) : null
          }
        />
      )}
      <NumberField
        label={t('editor.amount')}
        value={quantity}
        onChange={setQuantity}
        suffix={measure.label.split(/[,(]/)[0]}
        error={ingredient ? undefined : formatError()}
      />
      <Row wrap role="radiogroup">
        {measures.map((option, index) => (
          <Chip
            key={index}
            role="radio"
            label={option.label}
            isSelected={option === measure}
            onPress={() => changeMeasure(option)}
          />
        ))}
      </Row>
      {hasEditableTags &&
        (isTagFieldOpen ? (
          <DietTagField tags={dietTags} onChange={setDietTags} />
        ) : (
          <Button
            variant="plain"
            size="small"
            label={t('editor.setContents')}
            onPress={() => setIsTagFieldOpen(true)}
          />
        ))}
      <Button
        label={confirmLabel}
        isDisabled={!ingredient}
        onPress={() => ingredient && onConfirm(ingredient)}
      />
    </>
  );
}

export function IngredientSheet({
  selection,
  confirmLabel,
  onClose,
  onConfirm,
}: IngredientSheetProps): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <Sheet
      isOpen={selection !== undefined}
      onClose={onClose}
      title={selection?.ingredient.name ?? ''}
      subtitle={t(selection?.ingredient.food ? 'editor.wholeRecipe' : 'editor.addAsTextHint')}
    >
      {selection && (
        <IngredientForm
          selection={selection}
          confirmLabel={confirmLabel}
          onConfirm={(ingredient) => {
            onClose();
            onConfirm(ingredient);
          }}
        />
      )}
    </Sheet>
  );
}
