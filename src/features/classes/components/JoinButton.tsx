import type { LiveClass } from '@sorrel/domain';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

import { useClassActions } from '../hooks/useClassActions';

interface JoinButtonProps {
  liveClass: LiveClass;
  now: number;
  variant?: 'inverse';
}

export function JoinButton({ liveClass, now, variant }: JoinButtonProps): ReactElement {
  const { t } = useTranslation('classes');
  const { isHost, isFull, canJoin, joinClass } = useClassActions(liveClass, now);
  const label = isFull ? t('actions.full') : t(isHost ? 'actions.host' : 'actions.join');
  return (
    <Button
      variant={variant}
      icon={Play}
      label={label}
      accessibilityLabel={t('actions.labelled', { action: label, title: liveClass.title })}
      isDisabled={!canJoin}
      onPress={joinClass}
    />
  );
}
