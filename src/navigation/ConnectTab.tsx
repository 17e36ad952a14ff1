import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { DirectoryFilter } from '@sorrel/domain';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl } from '@/components';
import { ClassesPane } from '@/features/classes/components/ClassesPane';
import { ChatsButton } from '@/features/coaching/components/ChatsButton';
import { CoachDirectory } from '@/features/coaching/components/CoachDirectory';
import { CommunityFeed, ShareRecipeButton } from '@/features/community/components/CommunityFeed';

type ConnectPaneId = 'coaches' | 'classes' | 'community';

interface ConnectPane {
  id: ConnectPaneId;
  Content: ComponentType;
  HeaderActions?: ComponentType;
}

/** In display order: coaches, classes, community. */
const PANES: ConnectPane[] = [
  { id: 'coaches', Content: CoachDirectory, HeaderActions: ChatsButton },
  { id: 'classes', Content: ClassesPane },
  { id: 'community', Content: CommunityFeed, HeaderActions: ShareRecipeButton },
];

export function ConnectTab({
  route,
}: StaticScreenProps<
  { pane?: ConnectPaneId; coachFilter?: DirectoryFilter } | undefined
>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pane = PANES.find(({ id }) => id === route.params?.pane) ?? PANES[0];
  return (
    <Screen
      title={t('tabs.connect')}
      headerActions={pane?.HeaderActions && <pane.HeaderActions />}
      toolbar={
        <SegmentedControl
          options={PANES.map(({ id }) => ({ value: id, label: t(`connectPanes.${id}`) }))}
          value={pane?.id}
          onChange={(paneId) => navigation.dispatch(CommonActions.setParams({ pane: paneId }))}
        />
      }
      isScrollable={false}
    >
      {pane && <pane.Content />}
    </Screen>
  );
}
