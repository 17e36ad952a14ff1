import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { radius, type Tone, TONES, useTheme } from '@/theme';

import { Icon } from '../base/Icon';
import { Column } from '../base/Stack';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? radius.pill : size * 0.32,
        backgroundColor: colors[tint],
      }}
    >
      <Icon icon={icon} color={color} size={Math.max(20, size * 0.42)} />
    </Column>
  );
}
