import type { ChatThread } from '@sorrel/domain';
import { useEffect, useMemo } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useDeviceState } from '@/store';

import {
  addCachedChat,
  type CachedChat,
  chatCache,
  removeCachedChat,
  removeOutdatedChats,
} from '../chatCache';

type ChatHistory = Pick<CachedChat, 'thread' | 'messages'>;

function useCachedChats(): CachedChat[] {
  const { clock } = useServices();
  const [chats] = useDeviceState(chatCache);
  return useMemo(() => removeOutdatedChats(chats, clock.now()), [chats, clock]);
}

/** What a list of chats shows while the server cannot be reached, the newest message first. */
export function useCachedThreads(): ChatThread[] {
  return useCachedChats()
    .map(({ thread }) => thread)
    .sort((left, right) => (right.lastMessage?.at ?? 0) - (left.lastMessage?.at ?? 0));
}

/** Keeps `polledChat` on the phone, and returns the kept copy until there is a polled one. */
export function useCachedChat(
  threadId: string,
  polledChat: ChatHistory | undefined,
  isRefused: boolean,
): ChatHistory | undefined {
  const { clock } = useServices();
  const [, setChats] = useDeviceState(chatCache);
  const cachedChat = useCachedChats().find(({ thread }) => thread.id === threadId);

  useEffect(() => {
    if (isRefused) setChats((chats) => removeCachedChat(chats, threadId));
    else if (polledChat) {
      const { thread, messages } = polledChat;
      setChats((chats) => addCachedChat(chats, { thread, messages, cachedAt: clock.now() }));
    }
  }, [clock, isRefused, polledChat, setChats, threadId]);

  return polledChat ?? cachedChat;
}
