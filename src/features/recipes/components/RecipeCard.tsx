import { calculateRecipeNutrients, isSuitable, type OwnRecipe } from '@sorrel/domain';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, Icon, RecipeArtwork, Row, Text } from '@/components';
import { formatGrams, formatKcal, formatQuantity } from '@/locales/format';
import { useProfile } from '@/store';
import { useRecipePhotoUri } from '@/store/plans';
import { createStyles, radius, spacing } from '@/theme';

interface RecipeCardProps {
  recipe: OwnRecipe;
  isSaved: boolean;
  onPress: () => void;
}

export function RecipeCard({ recipe, isSaved, onPress }: RecipeCardProps): ReactElement {
  const { t } = useTranslation(['recipes', 'plan']);
  const styles = useStyles();
  const photoUri = useRecipePhotoUri(recipe);
  const hasWarning = !isSuitable(recipe.ingredients, useProfile().restrictions);
  const { kcal, protein } = calculateRecipeNutrients(recipe);
  const kcalText = formatKcal(kcal);
  const proteinText = t('library.protein', { protein: formatGrams(protein) });
  const timeText = recipe.minutes !== undefined && formatQuantity(recipe.minutes, 'min');
  const labelParts = [
    recipe.title,
    kcalText,
    proteinText,
    timeText,
    isSaved && t('library.collections.saved'),
    hasWarning && t('plan:today.hasWarning'),
  ];
  return (
    <Card
      isFlush
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View>
        <RecipeArtwork isCompact recipe={recipe} photoUri={photoUri} />
        {timeText && (
          <View style={[styles.marker, styles.time]}>
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {timeText}
            </Text>
          </View>
        )}
        {(isSaved || hasWarning) && (
          <Row gap="xs" style={[styles.marker, styles.status]}>
            {hasWarning && <Icon icon={TriangleAlert} size={14} color="warning" />}
            {isSaved && <Icon icon={BookmarkCheck} size={14} color="primary" />}
          </Row>
        )}
      </View>
      <Column gap="xs" justify="space-between" style={styles.text}>
        <Text variant="rowTitle" numberOfLines={3}>
          {recipe.title}
        </Text>
        <Row wrap gap="none" justify="space-between">
          <Text variant="caption" color="textSecondary">
            {kcalText}
          </Text>
          <Text variant="caption" color="protein">
            {proteinText}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  text: { flexGrow: 1, padding: spacing.md },
  marker: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  time: { left: spacing.sm, bottom: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: 2 },
  status: { right: spacing.sm, top: spacing.sm, padding: 6 },
}));
