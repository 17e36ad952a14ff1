import { Portal } from '@gorhom/portal';
import type { BadgeCode } from '@sorrel/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  FadeInUp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  ZoomIn,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, playImpactHaptic, Text, Touchable } from '@/components';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { useBadgeAwards } from '../hooks/useBadgeAwards';
import { BadgeMedal } from './BadgeMedal';

const DISPLAY_DURATION_MS = 5000;
const BURST_DURATION_MS = 1100;
const CONFETTI_COLORS = ['accent', 'fatFill', 'carbsFill', 'proteinFill'] as const;
const CONFETTI_COUNT = 12;
const CONFETTI_SIZE = 6;
const CONFETTI_RADIUS = 24;

/** A ring of dots that expands from the medal and fades. */
function ConfettiBurst(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: BURST_DURATION_MS })), [progress]);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 2,
    transform: [{ scale: 0.6 + progress.get() }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.burst, burstStyle]}>
      {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.confetti,
            {
              backgroundColor: colors[CONFETTI_COLORS[index % CONFETTI_COLORS.length] ?? 'accent'],
              transform: [
                { rotate: `${(index * 360) / CONFETTI_COUNT}deg` },
                { translateY: CONFETTI_RADIUS },
              ],
            },
          ]}
        />
      ))}
    </Animated.View>
  );
}

/** Awards badges, and celebrates each in a card that neither blocks logging nor replaces Undo. */
export function BadgeCelebration(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('progress');
  const insets = useSafeAreaInsets();
  const [code, setCode] = useState<BadgeCode>();
  useBadgeAwards(setCode);

  useEffect(() => {
    if (!code) return;
    playImpactHaptic();
    AccessibilityInfo.announceForAccessibility(
      `${t('badges.celebration')}: ${t(`badges.${code}.name`)}`,
    );
    const timer = setTimeout(() => setCode(undefined), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [code, t]);

  if (!code) return null;
  return (
    <Portal>
      <Animated.View key={code} entering={FadeInUp} style={[styles.container, { top: insets.top }]}>
        <Touchable onPress={() => setCode(undefined)} style={styles.card}>
          <Animated.View entering={ZoomIn.springify()}>
            <ConfettiBurst />
            <BadgeMedal code={code} isEarned />
          </Animated.View>
          <Column flex={1} gap="none">
            <Text variant="label" color="accent">
              {t('badges.celebration')}
            </Text>
            <Text variant="heading">{t(`badges.${code}.name`)}</Text>
            <Text variant="supporting">{t(`badges.${code}.goal`)}</Text>
          </Column>
        </Touchable>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', left: spacing.md, right: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  burst: { alignItems: 'center', justifyContent: 'center' },
  confetti: {
    position: 'absolute',
    width: CONFETTI_SIZE,
    height: CONFETTI_SIZE,
    borderRadius: radius.pill,
  },
}));
