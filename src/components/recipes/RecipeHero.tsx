import type { Recipe } from '@sorrel/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, RecipeArtwork, Row, Text } from '@/components';
import { formatQuantity } from '@/locales/format';

interface RecipeHeroProps {
  recipe: Recipe;
  photoUri?: string;
}

/** The picture, title and facts of a recipe, as children of a `Screen`. */
export function RecipeHero({ recipe, photoUri }: RecipeHeroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card isFlush>
        <RecipeArtwork recipe={recipe} photoUri={photoUri} />
      </Card>
      <Text variant="title" role="heading">
        {recipe.title}
      </Text>
      <Row wrap gap="xs">
        {recipe.minutes !== undefined && (
          <Badge tone="neutral" icon={Clock} label={formatQuantity(recipe.minutes, 'min')} />
        )}
        {recipe.cuisine && <Badge tone="accent" label={t(`cuisines.${recipe.cuisine}`)} />}
        {recipe.slots.map((slot) => (
          <Badge key={slot} label={t(`slots.${slot}`)} />
        ))}
      </Row>
    </>
  );
}
