import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, useTheme } from '@/theme';

import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { BUTTON_COLORS } from './Button';
import { type PressHandler, usePendingPress } from './usePendingPress';

const ICON_BUTTON_COLORS = {
  ...BUTTON_COLORS,
  plain: { fill: undefined, content: 'text' },
  media: { fill: 'mediaScrim', content: 'onMedia' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof ICON_BUTTON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const { fill, content } = ICON_BUTTON_COLORS[variant];
  const isInactive = isDisabled || isPending;
  return (
    <Touchable
      aria-label={label}
      disabled={isInactive}
      onPress={handlePress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        isInactive && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
