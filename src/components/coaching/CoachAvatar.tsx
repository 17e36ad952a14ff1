import type { CoachSummary } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { useServices } from '@/services/ServicesContext';

import { Avatar } from '../content/Avatar';

interface CoachAvatarProps {
  coach: Pick<CoachSummary, 'name' | 'photoId'>;
  size?: number;
}

export function CoachAvatar({ coach, size }: CoachAvatarProps): ReactElement {
  const photoUri = useServices().photoHost.getPhotoUri(coach.photoId, 'thumbnail');
  return <Avatar name={coach.name} photoUri={photoUri} size={size} />;
}
