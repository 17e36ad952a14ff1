import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components';

import { useSubscriptions } from '../hooks/useSubscriptions';
import { UnreadBadge } from './UnreadBadge';

export function ChatsButton(): ReactElement {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const threads = useSubscriptions().data ?? [];
  const count = threads.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
  return (
    <View>
      <IconButton
        icon={MessageCircle}
        label={count > 0 ? t('chats.openUnread', { count }) : t('chats.open')}
        onPress={() => navigation.navigate('Chats')}
      />
      <UnreadBadge count={count} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -2, right: -4 } });
