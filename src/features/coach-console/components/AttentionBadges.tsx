import type { AttentionReason } from '@sorrel/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '@/components';
import { formatKcal, formatWeight } from '@/locales/format';
import { useProfile } from '@/store';

const APPEARANCES = {
  lowIntake: { tone: 'accent', icon: TriangleAlert },
  rapidLoss: { tone: 'accent', icon: TrendingDown },
  unread: { tone: 'primary', icon: MessageCircle },
  noLogs: { tone: 'warning', icon: CalendarOff },
  planEnding: { tone: 'neutral', icon: Clock },
} as const;

export function AttentionBadges({
  reasons,
}: {
  reasons: readonly AttentionReason[];
}): ReactElement | null {
  const { t } = useTranslation('coachConsole');
  const { units } = useProfile();

  function getLabel(reason: AttentionReason): string {
    switch (reason.type) {
      case 'lowIntake':
        return t('reasons.lowIntake', { kcal: formatKcal(reason.averageKcal) });
      case 'rapidLoss':
        return t('reasons.rapidLoss', { weight: formatWeight(reason.kgPerWeek, units.weight) });
      case 'unread':
        return t('reasons.unread', { count: reason.messageCount });
      case 'noLogs':
      case 'planEnding':
        return t(`reasons.${reason.type}`, { count: reason.dayCount });
    }
  }

  if (reasons.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {reasons.map((reason) => (
        <Badge key={reason.type} label={getLabel(reason)} {...APPEARANCES[reason.type]} />
      ))}
    </Row>
  );
}
