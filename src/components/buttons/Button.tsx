import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radius, sizes, spacing, useTheme } from '@/theme';

import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { type PressHandler, usePendingPress } from './usePendingPress';

type ButtonVariant = 'filled' | 'tinted' | 'neutral' | 'inverse' | 'plain' | 'danger';

export const BUTTON_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  filled: { fill: 'primary', content: 'onPrimary' },
  tinted: { fill: 'primaryTint', content: 'primary' },
  neutral: { fill: 'inset', content: 'text' },
  inverse: { fill: 'onPrimary', content: 'primary' },
  plain: { content: 'primary' },
  danger: { fill: 'dangerTint', content: 'danger' },
};

interface ButtonProps {
  label: string;
  /** A returned promise shows the spinner and blocks presses until it settles. */
  onPress: PressHandler;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isBusy = isLoading || isPending;
  const { fill, content } = BUTTON_COLORS[variant];
  const contentColor = isDisabled ? 'textSecondary' : content;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[isDisabled ? 'inset' : fill] },
        style,
      ]}
    >
      <Row style={isBusy && styles.hidden}>
        {icon && <Icon icon={icon} size={18} color={contentColor} />}
        <Text variant="rowTitle" color={contentColor} align="center" style={styles.label}>
          {label}
        </Text>
      </Row>
      {isBusy && <ActivityIndicator color={colors[contentColor]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  regular: { minHeight: sizes.control, borderRadius: radius.button, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, borderRadius: radius.tile, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
