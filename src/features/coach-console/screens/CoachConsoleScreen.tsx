import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryPlaceholder, Screen, SegmentedControl } from '@/components';

import { useGetCoachAccountQuery } from '../coachConsoleApi';
import { ClientsPane } from '../components/ClientsPane';
import { PlansPane } from '../components/PlansPane';
import { CoachApplicationScreen } from './CoachApplicationScreen';

const PANE_IDS = ['clients', 'plans', 'classes'] as const;
type PaneId = (typeof PANE_IDS)[number];

interface CoachConsoleScreenProps {
  /** Fills the screen below the tabs, so it brings its own `ScreenBody` or list. */
  classesPane?: ReactNode;
}

export function CoachConsoleScreen({ classesPane }: CoachConsoleScreenProps): ReactElement {
  const { t } = useTranslation(['coachConsole', 'coaching']);
  const navigation = useNavigation();
  const query = useGetCoachAccountQuery(undefined, { refetchOnMountOrArgChange: true });
  const account = query.data;
  const [selectedPaneId, setSelectedPaneId] = useState<PaneId>();

  if (account === undefined) {
    return (
      <Screen title={t('title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  if (account?.status !== 'approved') return <CoachApplicationScreen />;

  // A new coach has no clients until they offer a plan.
  if (!selectedPaneId) setSelectedPaneId(account.plans.length === 0 ? 'plans' : 'clients');
  const panes = {
    clients: <ClientsPane />,
    plans: <PlansPane plans={account.plans} />,
    classes: classesPane,
  };
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            icon={MessageCircle}
            label={t('coaching:chats.open')}
            onPress={() => navigation.navigate('Chats')}
          />
          <IconButton
            icon={UserRoundPen}
            label={t('editProfile')}
            onPress={() => navigation.navigate('CoachProfileEditor')}
          />
        </>
      }
      toolbar={
        <SegmentedControl
          options={PANE_IDS.filter((id) => panes[id]).map((id) => ({
            value: id,
            label: t(`panes.${id}`),
          }))}
          value={selectedPaneId}
          onChange={setSelectedPaneId}
        />
      }
    >
      {selectedPaneId && panes[selectedPaneId]}
    </Screen>
  );
}
