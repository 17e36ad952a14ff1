import { useNavigation } from '@react-navigation/native';
import {
  countReportReasons,
  type ReportCase,
  type ReportTargetType,
  toLocalDate,
} from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, EmptyState, IconTile, PagedList, Row, Text } from '@/components';
import { formatRelativeDate } from '@/locales/format';
import { useCurrentDate } from '@/store';

import { useListCasesInfiniteQuery } from '../reportsApi';

const ICON_BY_TARGET_TYPE: Record<ReportTargetType, LucideIcon> = {
  recipe: CookingPot,
  comment: MessageCircle,
  message: MessagesSquare,
  person: UserRound,
};

function CaseCard({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const { t } = useTranslation(['reports', 'safety']);
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { id, targetType, subject, versions, reports, openedAt, isHidden } = reportCase;
  const date = formatRelativeDate(toLocalDate(openedAt), currentDate, 'short');
  const reasons = countReportReasons(reports).map(({ reason }) => t(`safety:reasons.${reason}`));
  return (
    <Card onPress={() => navigation.navigate('ReportCase', { caseId: id })}>
      <Row gap="md" align="flex-start">
        <IconTile icon={ICON_BY_TARGET_TYPE[targetType]} tone={isHidden ? 'warning' : 'neutral'} />
        <Column flex={1} gap="none">
          <Text variant="rowTitle" numberOfLines={3}>
            {versions[0]?.title ?? versions[0]?.paragraphs[0]}
          </Text>
          <Text variant="supporting">
            {t(`targets.${targetType}`, { name: subject.name })} · {date}
          </Text>
        </Column>
      </Row>
      <Column gap="sm">
        <Row gap="xs" wrap>
          <Badge tone="accent" label={t('count', { count: reports.length })} />
          {isHidden && <Badge tone="warning" icon={EyeOff} label={t('hidden')} />}
        </Row>
        <Text variant="supporting" color="text">
          {reasons.join(' · ')}
        </Text>
      </Column>
    </Card>
  );
}

export function ReportQueuePane(): ReactElement {
  const { t } = useTranslation('reports');
  const query = useListCasesInfiniteQuery({}, { refetchOnMountOrArgChange: true });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <CaseCard reportCase={item} />}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
        />
      }
    />
  );
}
