import type { CoachDetail } from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '@/components';
import { CoachAvatar } from '@/components/coaching';
import { type ColorName, createStyles, radius, spacing } from '@/theme';

import { formatRating } from '../formatRating';

interface FactTileProps {
  icon: LucideIcon;
  iconColor: ColorName;
  value: string;
  caption: string;
}

function FactTile({ icon, iconColor, value, caption }: FactTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible gap="none" style={styles.tile}>
      <Row gap="xs">
        <Icon icon={icon} size={16} color={iconColor} isFilled={icon === Star} />
        <Text variant="rowTitle">{value}</Text>
      </Row>
      <Text variant="supporting">{caption}</Text>
    </Column>
  );
}

export function CoachHero({ coach }: { coach: CoachDetail }): ReactElement {
  const { t } = useTranslation('coaching');
  const styles = useStyles();
  const { name, kind, headline, rating, ratingCount: count } = coach;
  return (
    <Column gap="lg" style={styles.card}>
      {/* A name that does not fit beside the avatar moves below it. */}
      <Row gap="lg" wrap>
        <CoachAvatar coach={coach} size={72} />
        <Column gap="none" style={styles.name}>
          <Text variant="title" role="heading" color="onPrimary">
            {name}
          </Text>
          <Text color="onPrimary">{t(`kinds.${kind}`)}</Text>
        </Column>
      </Row>
      <Text weight="medium" color="onPrimary">
        {headline}
      </Text>
      <Row wrap align="stretch">
        <FactTile
          icon={Star}
          iconColor="fatFill"
          value={rating === undefined ? t('directory.isNew') : formatRating(rating)}
          caption={count === 0 ? t('profile.noRatings') : t('profile.ratingCount', { count })}
        />
        <FactTile
          icon={BadgeCheck}
          iconColor="primary"
          value={t('profile.reviewed')}
          caption={t('profile.reviewedCaption')}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.xl, borderRadius: radius.card, backgroundColor: colors.primary },
  name: { flexShrink: 1 },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
}));
