import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Touchable } from '@/components';
import { formatNumber } from '@/locales/format';
import { useStreakLength } from '@/store';
import { sizes } from '@/theme';

/** Renders nothing without a streak, so that Today never points out a gap. */
export function StreakBadge(): ReactElement | null {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const count = useStreakLength();
  if (count === 0) return null;
  return (
    <Touchable
      aria-label={t('streak.label', { count })}
      onPress={() => navigation.navigate('Badges')}
      style={styles.target}
    >
      <Badge tone="accent" icon={Flame} label={formatNumber(count)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
