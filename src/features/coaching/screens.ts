import { ChatScreen } from './screens/ChatScreen';
import { ChatsScreen } from './screens/ChatsScreen';
import { SubscriptionsScreen } from './screens/SubscriptionsScreen';

export const coachingScreens = {
  Chat: ChatScreen,
  Chats: ChatsScreen,
  Subscriptions: SubscriptionsScreen,
};
