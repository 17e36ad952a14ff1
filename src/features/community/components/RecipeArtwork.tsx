import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FoodTile } from '@/components';
import { createStyles, radius } from '@/theme';

const ARTWORK_ASPECT_RATIO = 1.9;
const TILE_SIZE = 148;
const RINGS = [
  { diameter: 148, opacity: 0.9 },
  { diameter: 236, opacity: 0.6 },
  { diameter: 324, opacity: 0.35 },
];

interface RecipeArtworkProps {
  illustration?: string;
  photoUri?: string;
}

/** The photo of a recipe, or else its illustration within the rims of a plate. */
export function RecipeArtwork({ illustration, photoUri }: RecipeArtworkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.artwork}>
      <FoodTile
        illustration={illustration}
        photoUri={photoUri}
        size={TILE_SIZE}
        style={styles.tile}
      />
      {photoUri === undefined &&
        RINGS.map(({ diameter, opacity }) => (
          <View
            key={diameter}
            style={[styles.ring, { width: diameter, height: diameter, opacity }]}
          />
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  artwork: {
    aspectRatio: ARTWORK_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  tile: { position: 'absolute', width: '100%', height: '100%', borderRadius: 0 },
  ring: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderWidth: 14,
    borderColor: colors.surface,
  },
}));
