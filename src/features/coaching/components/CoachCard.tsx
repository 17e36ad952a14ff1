import { useNavigation } from '@react-navigation/native';
import { type CoachSummary, isFreePlan, type PlanPrice } from '@sorrel/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Icon, Row, Text, useIsCompact } from '@/components';
import { CoachAvatar, FoodTags, formatCoachSubtitle } from '@/components/coaching';

import { formatRating } from '../formatRating';

interface CoachCardProps {
  coach: CoachSummary;
  formatPrice: (price: PlanPrice) => string;
}

export function CoachCard({ coach, formatPrice }: CoachCardProps): ReactElement {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { rating, lowestPrice } = coach;
  return (
    <Card onPress={() => navigation.navigate('CoachProfile', { coachId: coach.id })}>
      <Row gap="md">
        <CoachAvatar coach={coach} size={isCompact ? 44 : 52} />
        <Column flex={1} gap="none">
          <Row gap="xs">
            <Text variant="heading" numberOfLines={1} style={styles.name}>
              {coach.name}
            </Text>
            <Icon icon={BadgeCheck} size={16} color="primary" />
          </Row>
          <Text variant="supporting" numberOfLines={isCompact ? 3 : 2}>
            {formatCoachSubtitle(coach)}
          </Text>
        </Column>
        {rating === undefined ? (
          <Badge tone="accent" label={t('directory.isNew')} />
        ) : (
          <Row gap="xs">
            <Icon icon={Star} size={15} color="fatFill" isFilled />
            <Text
              variant="rowTitle"
              aria-label={t('directory.rating', { rating: formatRating(rating) })}
            >
              {formatRating(rating)}
            </Text>
          </Row>
        )}
      </Row>
      <Text>{coach.headline}</Text>
      <Row justify="space-between" gap="md">
        <FoodTags
          cuisines={coach.cuisines}
          diets={coach.specialties}
          maxCount={isCompact ? 1 : 2}
        />
        {lowestPrice && (
          <Text variant="supporting" style={styles.price}>
            {!isFreePlan(lowestPrice) && `${t('price.from')} `}
            <Text variant="rowTitle">{formatPrice(lowestPrice)}</Text>
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, fontSize: 16 },
  price: { flexShrink: 0 },
});
