import { ChatScreen } from './screens/ChatScreen';
import { ChatsScreen } from './screens/ChatsScreen';
import { SubscriptionsScreen } from './screens/SubscriptionsScreen';

export const coachingScreens = {
  // Each thread gets its own screen, so a notification for another chat does not reuse this state.
  Chat: { screen: ChatScreen, getId: ({ params }: { params: { threadId: string } }) => params.threadId },
  Chats: ChatsScreen,
  Subscriptions: SubscriptionsScreen,
};
