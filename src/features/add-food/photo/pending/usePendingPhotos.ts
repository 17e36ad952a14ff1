import { useMemo } from 'react';
import { z } from 'zod';

import { useIsOnline } from '@/services/network/useIsOnline';
import { defineDeviceState, useDeviceState } from '@/store';

import { usePhotoConsent } from '../consent/usePhotoConsent';
import { type AnalysisConditions, type PendingPhoto, pendingPhotoSchema } from './pendingPhoto';

const pendingPhotosState = defineDeviceState('pendingPhotos', z.array(pendingPhotoSchema), []);

export type PhotoUpdate = (photo: PendingPhoto) => Partial<PendingPhoto>;

interface PendingPhotoActions {
  addPhoto: (photo: PendingPhoto) => void;
  /** Does nothing when the photo has been logged or discarded meanwhile. */
  updatePhoto: (fileName: string, getChanges: PhotoUpdate) => void;
  removePhoto: (fileName: string) => void;
}

export function usePendingPhotos(): PendingPhotoActions & {
  photos: PendingPhoto[];
  isLoaded: boolean;
} {
  const [photos, setPhotos, isLoaded] = useDeviceState(pendingPhotosState);
  const actions = useMemo<PendingPhotoActions>(
    () => ({
      addPhoto: (photo) =>
        setPhotos((previous) => [
          ...previous.filter(({ fileName }) => fileName !== photo.fileName),
          photo,
        ]),
      updatePhoto: (fileName, getChanges) =>
        setPhotos((previous) =>
          previous.map((photo) =>
            photo.fileName === fileName ? { ...photo, ...getChanges(photo) } : photo,
          ),
        ),
      removePhoto: (fileName) =>
        setPhotos((previous) => previous.filter((photo) => photo.fileName !== fileName)),
    }),
    [setPhotos],
  );
  return { photos, isLoaded, ...actions };
}

export function useAnalysisConditions(): AnalysisConditions {
  const isOnline = useIsOnline();
  const { recipient, consentedRecipient, isLoading } = usePhotoConsent();
  return {
    isOnline,
    isConfigured: recipient !== null,
    hasConsent: isLoading || consentedRecipient !== undefined,
  };
}
