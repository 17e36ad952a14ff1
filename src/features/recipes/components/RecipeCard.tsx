import { calculateRecipeNutrients, type OwnRecipe } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodTile, ListRow } from '@/components';
import { formatGrams, formatKcal, formatQuantity } from '@/locales/format';
import { useRecipePhotoUri } from '@/store/plans';

interface RecipeRowProps {
  recipe: OwnRecipe;
  tileSize?: number;
  onPress: () => void;
  trailing?: ReactNode;
}

export function RecipeRow({ recipe, tileSize, ...rowProps }: RecipeRowProps): ReactElement {
  const { t } = useTranslation('recipes');
  const photoUri = useRecipePhotoUri(recipe);
  const { kcal, protein } = calculateRecipeNutrients(recipe);
  const details = [
    formatKcal(kcal),
    t('library.protein', { protein: formatGrams(protein) }),
    recipe.minutes !== undefined && formatQuantity(recipe.minutes, 'min'),
  ];
  return (
    <ListRow
      leading={<FoodTile illustration={recipe.illustration} photoUri={photoUri} size={tileSize} />}
      title={recipe.title}
      subtitle={details.filter(Boolean).join(' · ')}
      accessory={null}
      {...rowProps}
    />
  );
}
