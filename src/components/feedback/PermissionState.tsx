import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Action } from '../buttons/usePendingPress';
import { EmptyState } from './EmptyState';

interface PermissionStateProps {
  icon: LucideIcon;
  title: string;
  /** Why the permission helps. */
  message: string;
  /** The route that works without the permission. */
  manualAction?: Action;
}

export function PermissionState({
  manualAction,
  ...stateProps
}: PermissionStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...stateProps}
      action={{ label: t('actions.openSettings'), onPress: () => Linking.openSettings() }}
      secondaryAction={manualAction}
    />
  );
}
