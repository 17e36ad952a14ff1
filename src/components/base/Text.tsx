import { type ReactElement, use } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';

import { usePlatformComponents } from '@/services/PlatformComponents';
import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
  useTheme,
} from '@/theme';

import { MaxFontScaleContext } from './fontScale';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for `supporting` and `label`, else to `text`. */
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for figures that change. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'supporting' || variant === 'label' ? 'textSecondary' : 'text',
  weight,
  align,
  isTabular,
  style,
  maxFontSizeMultiplier,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { Text: NativeText } = usePlatformComponents();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier ?? Infinity, maxFontScale)}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
