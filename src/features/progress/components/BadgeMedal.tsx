import type { BadgeCode } from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Sprout from 'lucide-react-native/icons/sprout';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconTile } from '@/components';
import { createStyles, radius, sizes, type Tone } from '@/theme';

const BADGE_APPEARANCE: Record<BadgeCode, { icon: LucideIcon; tone: Tone }> = {
  streak_3: { icon: Sprout, tone: 'carbs' },
  streak_7: { icon: Flame, tone: 'accent' },
  streak_30: { icon: Trees, tone: 'water' },
  goal_weight: { icon: Flag, tone: 'fat' },
};

export function BadgeMedal({
  code,
  isEarned,
}: {
  code: BadgeCode;
  isEarned: boolean;
}): ReactElement {
  const styles = useStyles();
  const { icon, tone } = BADGE_APPEARANCE[code];
  if (isEarned) return <IconTile icon={icon} tone={tone} size={sizes.touchTarget} isRound />;
  return (
    <View style={styles.outline}>
      <Icon icon={icon} color="textSecondary" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  outline: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
