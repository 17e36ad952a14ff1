import { type Recipe, selectIllustration } from '@sorrel/domain';
import { Image } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { type ImageStyle, StyleSheet, View } from 'react-native';

import { createStyles, radius, TONES, useTheme } from '@/theme';

import { getIllustration } from './illustrations';

/** Smaller amounts are seasonings, which say little about a dish. */
const MIN_PICTURED_GRAMS = 20;
const UNPICTURED_ILLUSTRATIONS = ['droplet', 'pouring_liquid', 'salt', 'jar', 'steaming_bowl'];

/** In percent of the artwork, by descending weight. The top right corner is free for a button. */
const INGREDIENT_POSITIONS: ImageStyle[] = [
  { left: '7%', top: '11%', width: '15%', transform: [{ rotate: '-14deg' }] },
  { right: '13%', bottom: '5%', width: '15%', transform: [{ rotate: '10deg' }] },
  { right: '4%', top: '40%', width: '11%', transform: [{ rotate: '18deg' }] },
  { left: '12%', bottom: '12%', width: '11%', transform: [{ rotate: '-6deg' }] },
];

const COMPACT_INGREDIENT_POSITIONS: ImageStyle[] = [
  { left: '6%', top: '10%', width: '17%', transform: [{ rotate: '-14deg' }] },
  { right: '5%', bottom: '8%', width: '17%', transform: [{ rotate: '10deg' }] },
];

type PicturedRecipe = Pick<Recipe, 'title' | 'illustration' | 'ingredients'>;

function selectIllustrations({
  title,
  illustration,
  ingredients,
}: PicturedRecipe): (string | undefined)[] {
  const ingredientIllustrations = ingredients
    .filter(({ grams }) => grams >= MIN_PICTURED_GRAMS)
    .sort((first, second) => second.grams - first.grams)
    .flatMap(({ name }) => selectIllustration(name.replace(/ juice$/, '')) ?? [])
    .filter((id) => !UNPICTURED_ILLUSTRATIONS.includes(id));
  const dishIllustration = illustration ?? selectIllustration(title) ?? ingredientIllustrations[0];
  return [...new Set([dishIllustration, ...ingredientIllustrations])];
}

interface RecipeArtworkProps {
  recipe: PicturedRecipe;
  /** Covers the illustrations once it has loaded. */
  photoUri?: string;
  /** Taller, with a larger plate and two ingredients, for a card in a grid. */
  isCompact?: boolean;
}

/** The photo of a recipe, or else its illustration on a plate among its main ingredients. */
export function RecipeArtwork({ recipe, photoUri, isCompact }: RecipeArtworkProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [dishId, ...ingredientIds] = useMemo(() => selectIllustrations(recipe), [recipe]);
  const [dishSource, tone] = getIllustration(dishId);
  const tint = colors[TONES[tone].tint];
  const positions = isCompact ? COMPACT_INGREDIENT_POSITIONS : INGREDIENT_POSITIONS;
  return (
    <View
      aria-hidden
      style={[styles.artwork, isCompact && styles.compactArtwork, { backgroundColor: tint }]}
    >
      <View style={[styles.plate, isCompact && styles.compactPlate]}>
        <View style={[styles.well, { borderColor: tint }]}>
          <Image source={dishSource} style={styles.dish} />
        </View>
      </View>
      {ingredientIds.slice(0, positions.length).map((id, index) => (
        <Image
          key={index}
          source={getIllustration(id)[0]}
          style={[styles.ingredient, positions[index]]}
        />
      ))}
      {photoUri !== undefined && (
        <Image
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  artwork: { aspectRatio: 1.9, alignItems: 'center', justifyContent: 'center' },
  plate: {
    width: '43%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px -6px ${colors.shadow}`,
  },
  compactArtwork: { aspectRatio: 1.35 },
  compactPlate: { width: '54%' },
  well: {
    width: '84%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  dish: { width: '76%', aspectRatio: 1 },
  ingredient: { position: 'absolute', aspectRatio: 1 },
}));
