import type { ChatThread } from '@sorrel/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useIsCompact } from '@/components';
import { formatTerm } from '@/components/coaching';
import { SafetyMenu } from '@/components/safety';

import { useChatMenuActions } from '../hooks/useChatMenuActions';
import { getThreadPeer } from '../threadPeer';

export function ChatMenu({ thread }: { thread: ChatThread }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = useChatMenuActions(thread);
  const { subscription } = thread;
  const separator = useIsCompact() ? '\n' : ' · ';
  return (
    <>
      <IconButton icon={Ellipsis} label={t('actions.more')} onPress={() => setIsOpen(true)} />
      <SafetyMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={getThreadPeer(thread).name}
        subtitle={[subscription.planTitle, formatTerm(subscription)].join(separator)}
        actions={actions}
        person={getThreadPeer(thread)}
        hasCoachingPlan={subscription.status !== 'expired'}
      />
    </>
  );
}
