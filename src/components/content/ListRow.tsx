import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/theme';

import { useIsLargeText } from '../base/fontScale';
import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { IconTile } from './IconTile';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Shown on a tile of `tone`. */
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  /** Content below the subtitle, such as badges. */
  children?: ReactNode;
  value?: string;
  /** Replaces the chevron inside the pressable area; `null` removes it. */
  accessory?: ReactNode;
  /** Controls beside the pressable area. They replace the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  children,
  value,
  trailing,
  onPress,
  onLongPress,
  accessory = onPress && !trailing && <Icon icon={ChevronRight} size={18} color="textSecondary" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const contentProps = {
    ...accessibilityProps,
    style: [styles.content, isLargeText && styles.wide],
    children: (
      <>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={styles.text}>
          <Text variant="rowTitle" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Text variant="supporting">{subtitle}</Text> : null}
          {children}
        </View>
        {value !== undefined && (
          <Text color="textSecondary" align="right" style={styles.value}>
            {value}
          </Text>
        )}
        {accessory}
      </>
    ),
  };
  return (
    <Row style={isLargeText && Boolean(trailing) && styles.wrapping}>
      {onPress ? (
        <Touchable onPress={onPress} onLongPress={onLongPress} {...contentProps} />
      ) : (
        <View {...contentProps} />
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  // Wraps trailing controls below the row, unless they are as narrow as two icon buttons.
  wide: { minWidth: '65%' },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '50%' },
});
