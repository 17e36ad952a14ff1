import { type LoggedDecision, reportReasonSchema, toLocalDate } from '@sorrel/domain';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconTile, ListGroup, ListRow, PagedList, Text } from '@/components';
import { formatRelativeDate, formatTime } from '@/locales/format';
import { useCurrentDate } from '@/store';

import { useListDecisionsInfiniteQuery } from '../reportsApi';

const SANCTION_PATTERN = /_(removed|suspended|declined)$/;

function DecisionCard({ decision }: { decision: LoggedDecision }): ReactElement {
  const { t } = useTranslation(['reports', 'safety']);
  const currentDate = useCurrentDate();
  const { action, decidedAt, moderatorName, subjectName, reason } = decision;
  const reportReason = reportReasonSchema.safeParse(reason).data;
  const isSanction = SANCTION_PATTERN.test(action);
  return (
    <ListGroup>
      <ListRow
        leading={
          <IconTile icon={isSanction ? Ban : Check} tone={isSanction ? 'danger' : 'primary'} />
        }
        title={t(`log.actions.${action}`, { name: subjectName ?? t('log.deletedAccount') })}
        subtitle={reportReason ? t(`safety:reasons.${reportReason}`) : reason}
      >
        <Text variant="supporting">
          {t('log.byline', {
            name: moderatorName ?? t('log.deletedAccount'),
            date: formatRelativeDate(toLocalDate(decidedAt), currentDate, 'short'),
            time: formatTime(decidedAt),
          })}
        </Text>
      </ListRow>
    </ListGroup>
  );
}

export function DecisionLogPane(): ReactElement {
  const { t } = useTranslation('reports');
  const query = useListDecisionsInfiniteQuery({}, { refetchOnMountOrArgChange: true });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <DecisionCard decision={item} />}
      emptyState={
        <EmptyState icon={ScrollText} title={t('log.emptyTitle')} message={t('log.emptyMessage')} />
      }
    />
  );
}
