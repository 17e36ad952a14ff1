import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

export function useFindCoachAction(): { label: string; onPress: () => void } {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  return {
    label: t('chats.findCoach'),
    onPress: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Connect', params: { pane: 'coaches' } },
        { pop: true },
      ),
  };
}
