import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReportCase, toLocalDate } from '@sorrel/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Banner,
  EmptyState,
  ListGroup,
  ListRow,
  QueryPlaceholder,
  Screen,
} from '@/components';
import { formatRelativeDate } from '@/locales/format';
import { getApiFailure, useCurrentDate } from '@/store';

import { CaseActions } from '../components/CaseActions';
import { SnapshotCard } from '../components/SnapshotCard';
import { useGetCaseQuery } from '../reportsApi';

function ReportList({ reports }: Pick<ReportCase, 'reports'>): ReactElement {
  const { t } = useTranslation(['reports', 'safety']);
  const currentDate = useCurrentDate();
  return (
    <ListGroup title={t('count', { count: reports.length })}>
      {reports.map(({ reason, note, reportedAt }, index) => (
        <ListRow
          key={index}
          title={t(`safety:reasons.${reason}`)}
          subtitle={note}
          value={formatRelativeDate(toLocalDate(reportedAt), currentDate, 'short')}
        />
      ))}
    </ListGroup>
  );
}

export function ReportCaseScreen({ route }: StaticScreenProps<{ caseId: string }>): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const query = useGetCaseQuery({ caseId: route.params.caseId });
  const isDecided = getApiFailure(query.error).reason === 'already_decided';

  if (isDecided || !query.currentData) {
    return (
      <Screen title={t('case.title')}>
        {isDecided ? (
          <EmptyState
            icon={ShieldCheck}
            title={t('case.decidedTitle')}
            message={t('case.decidedMessage')}
            action={{ label: t('case.back'), onPress: () => navigation.goBack() }}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Screen>
    );
  }
  const { targetType, subject, versions, reports, isHidden, editedContent } = query.currentData;
  return (
    <Screen
      title={t('case.title')}
      subtitle={t(`targets.${targetType}`, { name: subject.name })}
      footer={<CaseActions reportCase={query.currentData} />}
    >
      {isHidden && <Badge tone="warning" icon={EyeOff} label={t('hidden')} />}
      {editedContent && <Banner tone="warning" message={t('case.editedMessage')} />}
      {versions.map((content, index) => (
        <SnapshotCard
          key={index}
          label={t(versions.length > 1 ? 'case.version' : 'case.asReported', { number: index + 1 })}
          content={content}
        />
      ))}
      {editedContent && <SnapshotCard label={t('case.edited')} content={editedContent} />}
      <ReportList reports={reports} />
    </Screen>
  );
}
