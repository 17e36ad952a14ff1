import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, sizes, TONES, useTheme } from '@/theme';

import { getIllustration } from './illustrations';

interface FoodTileProps {
  /** An `IllustrationId`; an absent or unknown id shows a plate. */
  illustration?: string;
  /** Covers the illustration once it has loaded. */
  photoUri?: string;
  size?: number;
  /** May override the width and height; the illustration keeps its size. */
  style?: StyleProp<ViewStyle>;
}

export function FoodTile({
  illustration,
  photoUri,
  size = sizes.tile,
  style,
}: FoodTileProps): ReactElement {
  const { colors } = useTheme();
  const [source, tone] = getIllustration(illustration);
  const imageSize = Math.round(size * 0.68);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: Math.min(size * 0.3, radius.sheet),
          backgroundColor: colors[TONES[tone].tint],
        },
        style,
      ]}
    >
      <Image source={source} style={{ width: imageSize, height: imageSize }} />
      {photoUri !== undefined && (
        <Image source={{ uri: photoUri }} recyclingKey={photoUri} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
