import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '@/components';
import { createStyles, radius } from '@/theme';

interface UnreadBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function UnreadBadge({ count, style }: UnreadBadgeProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('coaching');
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        color="onPrimary"
        maxFontSizeMultiplier={1.3}
        aria-label={t('chats.unread', { count })}
      >
        {count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
