import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PermissionState } from '@/components';

interface CameraProblemProps {
  /** Otherwise the camera is allowed but failed to start. */
  isDenied: boolean;
  deniedMessage: string;
  onRetry: () => void;
  manualAction?: { label: string; onPress: () => Promise<void> };
}

export function CameraProblem({
  isDenied,
  deniedMessage,
  onRetry,
  manualAction,
}: CameraProblemProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  if (isDenied) {
    return (
      <PermissionState
        icon={CameraOff}
        title={t('camera.deniedTitle')}
        message={deniedMessage}
        manualAction={manualAction}
      />
    );
  }
  return (
    <EmptyState
      icon={CameraOff}
      title={t('camera.unavailableTitle')}
      message={t('camera.unavailableMessage')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
      secondaryAction={manualAction}
    />
  );
}
