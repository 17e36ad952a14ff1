import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

export const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
export type Corner = (typeof CORNERS)[number];

/** Places an absolutely positioned view in a corner of its parent. */
export const CORNER_POSITIONS = {
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottomRight: { bottom: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
} as const;

interface CornerBracketProps {
  corner: Corner;
  isRounded?: boolean;
}

export function CornerBracket({ corner, isRounded }: CornerBracketProps): ReactElement {
  const styles = useStyles();
  const transform = [{ rotate: `${CORNERS.indexOf(corner) * 90}deg` }];
  return (
    <View
      style={[styles.bracket, isRounded && styles.rounded, CORNER_POSITIONS[corner], { transform }]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  bracket: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderColor: colors.onMedia,
  },
  rounded: { borderTopLeftRadius: 16 },
}));
