import { useNavigation } from '@react-navigation/native';
import { clampNumber, type OwnRecipe, type Recipe } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenList, SkeletonList } from '@/components';
import { useContentPadding } from '@/components/layout/ScreenScrollView';
import { spacing } from '@/theme';

import { RecipeCard } from './RecipeCard';

const MIN_COLUMN_WIDTH = 150;
const MAX_COLUMN_COUNT = 3;
/** Each card has this margin on both sides, which replaces a part of the screen's gutter. */
const CARD_MARGIN = spacing.md / 2;

interface RecipeGridProps {
  recipes: OwnRecipe[];
  savedRecipes: readonly Recipe[];
  header: ReactElement | null;
  emptyState: ReactElement | null;
  /** More recipes will follow `recipes`. */
  isLoading: boolean;
}

export function RecipeGrid({
  recipes,
  savedRecipes,
  header,
  emptyState,
  isLoading,
}: RecipeGridProps): ReactElement {
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clampNumber(
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
    1,
    MAX_COLUMN_COUNT,
  );
  return (
    <ScreenList
      data={recipes}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...contentPadding, paddingHorizontal: spacing.gutter - CARD_MARGIN }}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.inset}
      ListEmptyComponent={<View style={styles.inset}>{emptyState}</View>}
      ListFooterComponent={isLoading ? <SkeletonList /> : null}
      ListFooterComponentStyle={styles.inset}
      renderItem={({ item: recipe }) => (
        <View style={styles.cell}>
          <RecipeCard
            recipe={recipe}
            isSaved={savedRecipes.some(({ id }) => id === recipe.id)}
            onPress={() => navigation.navigate('Recipe', { recipe })}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: CARD_MARGIN },
  cell: { flexGrow: 1, paddingHorizontal: CARD_MARGIN, paddingBottom: spacing.md },
});
