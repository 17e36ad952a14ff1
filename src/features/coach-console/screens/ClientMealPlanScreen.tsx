import type { StaticScreenProps } from '@react-navigation/native';
import { getWeekStart, type LocalDate } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  FailureBanner,
  QueryPlaceholder,
  Screen,
  ScreenBody,
  useDiscardGuard,
} from '@/components';
import { formatWeekRange, WeekButtons } from '@/components/plan';
import { formatKcal } from '@/locales/format';
import { getApiFailure, useCurrentDate } from '@/store';

import { useGetClientQuery } from '../coachConsoleApi';
import { ClientWeek } from '../components/ClientWeek';
import { useClientMealPlan } from '../hooks/useClientMealPlan';

type ClientMealPlanScreenProps = StaticScreenProps<{ memberId: string; weekStart?: LocalDate }>;

export function ClientMealPlanScreen({ route }: ClientMealPlanScreenProps): ReactElement {
  const { t } = useTranslation('coachConsole');
  const today = useCurrentDate();
  const { memberId } = route.params;
  const [weekStart, setWeekStart] = useState(route.params.weekStart ?? getWeekStart(today));
  const clientQuery = useGetClientQuery({ memberId, today });
  const week = useClientMealPlan(memberId, weekStart);
  useDiscardGuard(week.hasAnyDraft);
  const client = clientQuery.data;
  const targets = client?.targets;

  function renderPlaceholder(): ReactElement {
    const { error } = clientQuery;
    if (getApiFailure(error).kind === 'final') return <FailureBanner error={error} />;
    if (client && !targets) return <Banner message={t('client.noTargets')} />;
    return <QueryPlaceholder query={client ? week.query : clientQuery} />;
  }

  return (
    <Screen
      isScrollable={false}
      title={client?.name ?? t('client.mealPlan')}
      subtitle={[formatWeekRange(weekStart), targets && formatKcal(targets.kcalTarget)]
        .filter(Boolean)
        .join(' · ')}
      headerActions={<WeekButtons weekStart={weekStart} onChange={setWeekStart} />}
    >
      {client && targets && week.plan ? (
        <ClientWeek client={client} targets={targets} plan={week.plan} week={week} />
      ) : (
        <ScreenBody>{renderPlaceholder()}</ScreenBody>
      )}
    </Screen>
  );
}
