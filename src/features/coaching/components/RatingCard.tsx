import { type ChatThread, MAX_RATING } from '@sorrel/domain';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Card,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
  useFailureToast,
} from '@/components';
import { sizes } from '@/theme';

import { useRateCoachMutation } from '../coachingApi';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function RatingCard({ thread: { coach, ownRating } }: { thread: ChatThread }): ReactElement {
  const { t } = useTranslation('coaching');
  const [rating, setRating] = useState(0);
  const [rateCoach] = useRateCoachMutation();
  const reportFailure = useFailureToast();
  const title = t('rating.title', { name: coach.name });

  if (ownRating !== undefined) {
    return (
      <Banner
        tone="fat"
        icon={Star}
        message={t('rating.thanks', { name: coach.name, rating: ownRating })}
      />
    );
  }
  return (
    <Card>
      <Column gap="xs">
        <Text variant="rowTitle" align="center">
          {title}
        </Text>
        <Text variant="supporting" align="center">
          {t('rating.hint')}
        </Text>
      </Column>
      <Row justify="center" gap="xs" role="radiogroup" aria-label={title}>
        {RATINGS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('rating.stars', { count })}
            aria-checked={count === rating}
            onPress={() => setRating(count)}
            style={styles.star}
          >
            <Icon icon={Star} size={30} color="fatFill" isFilled={count <= rating} />
          </Touchable>
        ))}
      </Row>
      {rating > 0 && (
        <Button
          variant="tinted"
          size="small"
          label={t('rating.submit')}
          onPress={() => reportFailure(rateCoach({ coachId: coach.id, rating }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
