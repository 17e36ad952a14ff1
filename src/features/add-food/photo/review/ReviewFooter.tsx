import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column } from '@/components';

import { usePhotoConsent } from '../consent/usePhotoConsent';
import type { PhotoStage } from '../pending/pendingPhoto';
import type { PhotoReview } from './usePhotoReview';

const RETRYABLE_STAGES: readonly PhotoStage[] = [
  'timeout',
  'malformed_reply',
  'unavailable',
  'daily_limit',
];

interface ReviewFooterProps {
  review: PhotoReview;
  onLogManually: () => void;
}

export function ReviewFooter({ review, onLogManually }: ReviewFooterProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { requestConsent } = usePhotoConsent();
  const { stage, photo } = review;

  if (stage === 'ready') {
    return (
      <Button
        label={t('review.log', {
          count: photo.items.length,
          slot: t(`review.slots.${photo.slot}`),
        })}
        isDisabled={photo.items.length === 0}
        onPress={review.confirmMeal}
      />
    );
  }
  const needsConsent = stage === 'consent_required';
  const isRetryable = RETRYABLE_STAGES.includes(stage);
  // Another attempt cannot succeed until the daily limit resets.
  const isRetryPrimary = isRetryable && stage !== 'daily_limit';
  return (
    <Column gap="sm">
      {needsConsent && <Button label={t('analysis.allow')} onPress={requestConsent} />}
      {isRetryable && (
        <Button
          variant={isRetryPrimary ? 'filled' : 'tinted'}
          label={t('common:actions.retry')}
          onPress={review.retryAnalysis}
        />
      )}
      <Button
        variant={needsConsent || isRetryPrimary ? 'tinted' : 'filled'}
        label={t('analysis.logManually')}
        onPress={onLogManually}
      />
    </Column>
  );
}
