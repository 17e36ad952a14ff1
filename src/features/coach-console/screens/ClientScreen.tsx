import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Banner, Button, FailureBanner, QueryPlaceholder, Row, Screen } from '@/components';
import { formatTerm } from '@/components/coaching';
import { getApiFailure, useCurrentDate, useRefetchOnScreenFocus } from '@/store';
import { spacing } from '@/theme';

import { useGetClientQuery } from '../coachConsoleApi';
import { AttentionBadges } from '../components/AttentionBadges';
import { ClientDiary } from '../components/ClientDiary';
import { ClientIntake } from '../components/ClientIntake';
import { ClientNotes } from '../components/ClientNotes';
import { ClientOverview } from '../components/ClientOverview';
import { ClientWeight } from '../components/ClientWeight';

export function ClientScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactElement {
  const { t } = useTranslation('coachConsole');
  const navigation = useNavigation();
  const { memberId } = route.params;
  const query = useGetClientQuery({ memberId, today: useCurrentDate() });
  useRefetchOnScreenFocus(query.refetch);
  // `data` is still the previous client's while another one loads.
  const client = query.data?.memberId === memberId ? query.data : undefined;
  const isRefused = getApiFailure(query.error).kind === 'final';

  if (!client || isRefused) {
    return (
      <Screen title={t('client.title')}>
        {isRefused ? <FailureBanner error={query.error} /> : <QueryPlaceholder query={query} />}
      </Screen>
    );
  }
  const { name, subscription, threadId, diary } = client;
  return (
    <Screen
      key={memberId}
      title={name}
      subtitle={`${subscription.planTitle} · ${formatTerm(subscription)}`}
      headerLeading={<Avatar name={name} size={40} />}
      footer={
        <Row>
          <Button
            variant="tinted"
            icon={MessageCircle}
            label={t('client.message')}
            style={styles.action}
            onPress={() => navigation.navigate('Chat', { threadId }, { pop: true })}
          />
          <Button
            icon={CalendarDays}
            label={t('client.mealPlan')}
            style={styles.action}
            onPress={() => navigation.navigate('ClientMealPlan', { memberId })}
          />
        </Row>
      }
    >
      <AttentionBadges reasons={client.reasons} />
      <ClientOverview client={client} />
      {diary ? (
        <>
          <ClientIntake diary={diary} kcalTarget={client.targets?.kcalTarget} />
          <ClientWeight diary={diary} />
          <ClientDiary memberId={memberId} lastLoggedDate={diary.lastLoggedDate} />
        </>
      ) : (
        <Banner
          icon={Lock}
          title={t('client.privateTitle')}
          message={t('client.privateMessage', { name })}
        />
      )}
      <ClientNotes client={client} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flex: 1, paddingHorizontal: spacing.sm } });
