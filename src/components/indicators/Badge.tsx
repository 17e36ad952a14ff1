import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, type Tone, TONES, useTheme } from '@/theme';

import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Badge({
  label,
  tone = 'primary',
  icon,
  accessibilityLabel,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  // The outer row keeps the badge at its content width inside a column.
  return (
    <Row style={styles.shrink}>
      <Row gap="xs" style={[styles.badge, styles.shrink, { backgroundColor: colors[tint] }]}>
        {icon && <Icon icon={icon} size={13} color={color} />}
        <Text variant="caption" color={color} aria-label={accessibilityLabel} style={styles.shrink}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: 10, paddingVertical: spacing.xs },
  shrink: { flexShrink: 1 },
});
