import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/services/images/imageGeometry';
import type { CropRegion } from '@/services/images/ImageService';
import { createStyles, sizes } from '@/theme';

import { type Corner, CORNER_POSITIONS, CornerBracket, CORNERS } from '../../camera/CornerBracket';
import { moveRegion, resizeRegion } from './cropGeometry';

/** Leaves room for two handles side by side. */
const MIN_CROP_SIDE = 2 * sizes.touchTarget;
/** The shade outside the region is a border that is wider than the image. */
const SHADE_WIDTH = 1000;

interface CropOverlayProps {
  region: SharedValue<CropRegion>;
  /** The size at which the image is displayed. */
  size: Size;
}

/** Drags `corner`, or the whole region when `corner` is absent. */
function createDragGesture({ region, size }: CropOverlayProps, corner?: Corner): PanGesture {
  const minSize = { x: MIN_CROP_SIDE / size.width, y: MIN_CROP_SIDE / size.height };
  return (
    Gesture.Pan()
      // Activates before the sheet's own drag, which would otherwise close the sheet.
      .minDistance(0)
      .onChange(({ changeX, changeY }) => {
        const delta = { x: changeX / size.width, y: changeY / size.height };
        region.set(
          corner
            ? resizeRegion(region.get(), corner, delta, minSize)
            : moveRegion(region.get(), delta),
        );
      })
  );
}

export function CropOverlay(props: CropOverlayProps): ReactElement {
  const { region, size } = props;
  const styles = useStyles();
  const regionStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = region.get();
    return {
      left: x * size.width,
      top: y * size.height,
      width: width * size.width,
      height: height * size.height,
    };
  });

  return (
    <Animated.View style={[styles.region, regionStyle]}>
      <View style={styles.shade} />
      <GestureDetector gesture={createDragGesture(props)}>
        <View collapsable={false} style={[StyleSheet.absoluteFill, styles.outline]} />
      </GestureDetector>
      {CORNERS.map((corner) => (
        <GestureDetector key={corner} gesture={createDragGesture(props, corner)}>
          <View collapsable={false} style={[styles.handle, CORNER_POSITIONS[corner]]}>
            <CornerBracket corner={corner} />
          </View>
        </GestureDetector>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  region: { position: 'absolute' },
  shade: {
    position: 'absolute',
    inset: -SHADE_WIDTH,
    borderWidth: SHADE_WIDTH,
    borderColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
  outline: { borderWidth: 1, borderColor: colors.onMedia },
  handle: { position: 'absolute', width: sizes.touchTarget, height: sizes.touchTarget },
}));
