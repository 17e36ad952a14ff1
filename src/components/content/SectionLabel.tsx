import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone, TONES } from '@/theme';

import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';

interface SectionLabelProps {
  title: string;
  icon?: LucideIcon;
  tone?: Tone;
  trailing?: ReactNode;
}

export function SectionLabel({
  title,
  icon,
  tone = 'primary',
  trailing,
}: SectionLabelProps): ReactElement {
  return (
    <Row style={styles.row}>
      {icon && <Icon icon={icon} size={16} color={TONES[tone].color} />}
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.sm }, title: { flex: 1 } });
