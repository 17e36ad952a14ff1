import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useRefetchOnScreenFocus } from '@/store';

import { useCountPendingCoachesQuery } from '../coachReviewApi';

/** The moderator's entry on Today. */
export function ModerationCard(): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { data: applicationCount, refetch } = useCountPendingCoachesQuery(undefined);
  useRefetchOnScreenFocus(refetch);

  function getSummary(): string | undefined {
    if (applicationCount === undefined) return undefined;
    if (applicationCount === 0) return t('today.nothingWaiting');
    return t('today.applications', { count: applicationCount });
  }

  return (
    <ListGroup>
      <ListRow
        icon={ShieldCheck}
        tone="protein"
        title={t('title')}
        subtitle={getSummary()}
        onPress={() => navigation.navigate('Moderation')}
      />
    </ListGroup>
  );
}
