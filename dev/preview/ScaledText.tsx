import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, useWindowDimensions } from 'react-native';

/** Applies `fontScale` as a phone does. The web build ignores it. */
export function ScaledText({ style, ...textProps }: TextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { allowFontScaling = true, maxFontSizeMultiplier } = textProps;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return <Text {...textProps} style={[style, scaledStyle]} />;
}
