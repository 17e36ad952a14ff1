import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorName, ICON_STROKE_WIDTH, sizes, useTheme } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({
  icon: IconComponent,
  size = sizes.icon,
  color = 'text',
  strokeWidth = ICON_STROKE_WIDTH,
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <IconComponent
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={strokeWidth}
    />
  );
}
