import type { IllustrationId } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, FoodTile, Row } from '@/components';
import { spacing } from '@/theme';

const MAX_TILE_SIZE = 150;
/** The gap between the rows, and the height that the rotation adds. */
const EXTRA_HEIGHT = 62;
const ILLUSTRATION_ROWS: IllustrationId[][] = [
  ['croissant', 'dumpling', 'steaming_bowl', 'taco', 'green_salad', 'falafel', 'mango'],
  ['avocado', 'spaghetti', 'cooking', 'curry_rice', 'sushi', 'pizza', 'pot_of_food'],
];

/** Fits the height that the form leaves, and runs off both sides of the screen. */
export function FoodCollage(): ReactElement {
  const [height, setHeight] = useState(0);
  const tileSize = Math.min((height - EXTRA_HEIGHT) / ILLUSTRATION_ROWS.length, MAX_TILE_SIZE);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {tileSize > 0 && (
        <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.grid]}>
          {ILLUSTRATION_ROWS.map((illustrations) => (
            <Row key={illustrations.join()} gap="md">
              {illustrations.map((illustration) => (
                <FoodTile key={illustration} illustration={illustration} size={tileSize} />
              ))}
            </Row>
          ))}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 170, marginHorizontal: -spacing.gutter, overflow: 'hidden' },
  grid: { transform: [{ rotate: '-7deg' }] },
});
