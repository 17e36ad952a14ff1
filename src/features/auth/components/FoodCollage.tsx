import type { IllustrationId } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, FoodTile, Row } from '@/components';
import { spacing } from '@/theme';

const ILLUSTRATION_ROWS: IllustrationId[][] = [
  ['steaming_bowl', 'taco', 'green_salad'],
  ['cooking', 'curry_rice', 'sushi'],
];

/** Fills the height that the form leaves, and runs off both sides of the screen. */
export function FoodCollage(): ReactElement {
  const { width, height } = useWindowDimensions();
  const tileSize = Math.min(width * 0.385, height * 0.18);
  return (
    <View aria-hidden style={[styles.frame, { minHeight: tileSize }]}>
      <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.grid]}>
        {ILLUSTRATION_ROWS.map((illustrations) => (
          <Row key={illustrations.join()} gap="md">
            {illustrations.map((illustration) => (
              <FoodTile key={illustration} illustration={illustration} size={tileSize} />
            ))}
          </Row>
        ))}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -spacing.gutter, overflow: 'hidden' },
  grid: { transform: [{ rotate: '-7deg' }] },
});
