import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsOnline } from '@/services/network/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { getApiFailure, useProfile } from '@/store';

import { usePhotoConsent } from '../consent/usePhotoConsent';
import { useMealPhotoPaths } from '../mealPhotoPaths';
import { toPhotoItem } from '../review/photoItems';
import { type PendingPhoto, toPhotoProblem } from './pendingPhoto';
import { usePendingPhotos } from './usePendingPhotos';

/** For a connection that the system reports as working but that reaches no server. */
const OFFLINE_RETRY_INTERVAL_MS = 30_000;

/** Analyses queued photos, the newest first, while the phone is online and consent is given. */
export function usePhotoQueue(): void {
  const { api, fileStorage } = useServices();
  const isOnline = useIsOnline();
  const { cuisines } = useProfile();
  const { getPhotoPath } = useMealPhotoPaths();
  const { consentedRecipient, revokeConsent } = usePhotoConsent();
  const { photos, isLoaded, updatePhoto } = usePendingPhotos();
  const activeFileNamesRef = useRef(new Set<string>());

  async function requestEstimate(
    fileName: string,
    recipient: string,
  ): Promise<Partial<PendingPhoto>> {
    try {
      const photo = await fileStorage.readBase64(getPhotoPath(fileName));
      if (photo === null) return { status: 'photo_invalid' };
      const { items, isSample } = await api.photoAnalysis.analyze.mutate({
        photo,
        cuisines,
        consentedRecipient: recipient,
      });
      if (items.length === 0) return { status: 'not_food' };
      return {
        status: 'ready',
        items: items.map(toPhotoItem),
        estimateKind: isSample ? 'sample' : 'photo',
      };
    } catch (error) {
      const status = toPhotoProblem(getApiFailure(error));
      if (status !== 'consent_required') return { status };
      // The recipient has changed. The photo stays queued until the member agrees to the new one.
      await revokeConsent();
      return {};
    }
  }

  const analyzePhoto = useEffectEvent(async (fileName: string, recipient: string) => {
    const activeFileNames = activeFileNamesRef.current;
    if (activeFileNames.has(fileName)) return;
    activeFileNames.add(fileName);
    const changes = await requestEstimate(fileName, recipient);
    activeFileNames.delete(fileName);
    // A member who has begun to log by hand gets no estimate. Foods from the draft follow it.
    updatePhoto(fileName, ({ status, items }) =>
      status === 'queued' ? { ...changes, items: [...(changes.items ?? []), ...items] } : {},
    );
  });

  const nextFileName = photos.findLast(({ status }) => status === 'queued')?.fileName;
  useEffect(() => {
    if (isOnline && consentedRecipient && nextFileName)
      void analyzePhoto(nextFileName, consentedRecipient);
  }, [isOnline, consentedRecipient, nextFileName]);

  const requeueUnsentPhotos = useEffectEvent(() => {
    for (const { fileName, status } of photos) {
      if (status === 'offline') updatePhoto(fileName, () => ({ status: 'queued' }));
    }
  });
  useEffect(() => {
    if (!isOnline || !isLoaded) return;
    requeueUnsentPhotos();
    const timer = setInterval(() => requeueUnsentPhotos(), OFFLINE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, isLoaded]);
}
