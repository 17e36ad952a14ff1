export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 20,
} as const;

export const radius = { tile: 14, input: 14, button: 16, card: 24, sheet: 28, pill: 999 } as const;

export const sizes = { control: 52, touchTarget: 44, tile: 48, icon: 20 } as const;

export const ICON_STROKE_WIDTH = 1.75;
export const ANIMATION_DURATION_MS = 300;
