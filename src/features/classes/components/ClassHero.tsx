import type { LiveClass, WorkoutType } from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Music from 'lucide-react-native/icons/music';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Column, Icon, Row, Text } from '@/components';
import { formatQuantity } from '@/locales/format';
import { createStyles, radius, spacing } from '@/theme';

import { formatHostLine } from '../classText';

const ICON_BY_WORKOUT_TYPE: Partial<Record<WorkoutType, LucideIcon>> = {
  yoga: Flower2,
  strength: Dumbbell,
  walking: Footprints,
  dance: Music,
};

/** The coloured card of a live class on the schedule, and of any class on its own page. */
export function ClassHero({
  liveClass,
  children,
}: {
  liveClass: LiveClass;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('classes');
  const styles = useStyles();
  const { title, status, workoutType, durationMin, attendeeCount, isFree } = liveClass;
  const icon = workoutType ? (ICON_BY_WORKOUT_TYPE[workoutType] ?? HeartPulse) : CookingPot;
  const facts = [
    formatHostLine(liveClass),
    formatQuantity(durationMin, 'min'),
    attendeeCount ? t('attendeeCount', { count: attendeeCount }) : undefined,
  ];
  return (
    <Column style={styles.card}>
      <View aria-hidden style={styles.artwork}>
        <Icon icon={icon} size={150} color="onPrimary" strokeWidth={1.1} />
      </View>
      <Row>
        {status === 'live' && <Badge tone="accent" icon={Radio} label={t('liveNow')} />}
        {status === 'scheduled' && <Badge label={t(isFree ? 'free' : 'withPlan')} />}
        {(status === 'cancelled' || status === 'ended') && (
          <Badge tone="neutral" label={t(`closedStatuses.${status}`)} />
        )}
      </Row>
      <Column gap="xs">
        <Text variant="title" role="heading" color="onPrimary">
          {title}
        </Text>
        <Text variant="supporting" color="onPrimary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  artwork: { position: 'absolute', top: -spacing.sm, right: -spacing.md, opacity: 0.14 },
}));
