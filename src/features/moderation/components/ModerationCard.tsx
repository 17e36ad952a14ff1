import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useRefetchOnScreenFocus } from '@/store';

import { useCountPendingCoachesQuery } from '../coachReviewApi';
import { useCountOpenCasesQuery } from '../reportsApi';

/** The moderator's entry on Today. */
export function ModerationCard(): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { data: caseCount, refetch: refetchCases } = useCountOpenCasesQuery(undefined);
  const { data: applicationCount, refetch: refetchApplications } =
    useCountPendingCoachesQuery(undefined);
  useRefetchOnScreenFocus(refetchCases);
  useRefetchOnScreenFocus(refetchApplications);

  function getSummary(): string | undefined {
    if (caseCount === undefined || applicationCount === undefined) return undefined;
    const parts = [
      caseCount > 0 && t('today.cases', { count: caseCount }),
      applicationCount > 0 && t('today.applications', { count: applicationCount }),
    ];
    return parts.filter(Boolean).join(' · ') || t('today.nothingWaiting');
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
