import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, sizes, spacing, useTheme } from '@/theme';

import { Column, Row } from '../base/Stack';
import { ListGroup } from '../content/ListGroup';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.tile,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.inset }, pulseStyle]}
    />
  );
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('states.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Row key={rowIndex} gap="md" style={styles.row}>
            <Skeleton width={sizes.tile} height={sizes.tile} />
            <Column flex={1} gap="sm">
              <Skeleton width="65%" />
              <Skeleton width="40%" height={10} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
