import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '@/components';
import { formatNumber } from '@/locales/format';
import { useRefetchOnScreenFocus } from '@/store';
import { createStyles, radius, spacing } from '@/theme';

import { useCountUnreadNoticesQuery } from '../noticesApi';

const MAX_BADGE_COUNT = 9;

/** The bell in Today's header, with the number of unread notices. */
export function NoticesButton(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  const { data: count = 0, refetch } = useCountUnreadNoticesQuery();
  useRefetchOnScreenFocus(refetch);
  return (
    <View style={styles.button}>
      <IconButton
        variant="plain"
        icon={Bell}
        label={count > 0 ? t('unreadCount', { count }) : t('title')}
        onPress={() => navigation.navigate('Notices')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="label" color="background" maxFontSizeMultiplier={1} style={styles.count}>
            {count > MAX_BADGE_COUNT ? `${formatNumber(MAX_BADGE_COUNT)}+` : formatNumber(count)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The icon has no fill, so its own padding separates it from its neighbours.
  button: { marginHorizontal: -spacing.xs },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: 21,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  count: { letterSpacing: 0 },
}));
