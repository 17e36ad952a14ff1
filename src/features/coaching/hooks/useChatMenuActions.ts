import { useNavigation } from '@react-navigation/native';
import type { ChatThread } from '@sorrel/domain';
import Settings2 from 'lucide-react-native/icons/settings-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components';

export function useChatMenuActions({
  side,
  member,
  coach,
  subscription,
}: ChatThread): MenuAction[] {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();

  const memberActions: MenuAction[] = [
    {
      label: t('chat.viewProfile'),
      icon: UserRound,
      onPress: () => navigation.navigate('CoachProfile', { coachId: coach.id }, { pop: true }),
    },
    {
      label: t('chat.manage'),
      icon: Settings2,
      onPress: () => navigation.navigate('Subscriptions'),
    },
  ];
  const clientAction: MenuAction = {
    label: t('chat.viewClient'),
    icon: UserRound,
    onPress: () => navigation.navigate('Client', { memberId: member.id }, { pop: true }),
  };
  const coachActions = subscription.status === 'expired' ? [] : [clientAction];

  return side === 'member' ? memberActions : coachActions;
}
