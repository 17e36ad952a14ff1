import { useNavigation } from '@react-navigation/native';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v7 as createUuid } from 'uuid';

import { useToast } from '@/components';
import { type AddFoodTabProps, useSheetContentStyle } from '@/components/food';
import type { CropRegion, PreparedImage } from '@/services/images/ImageService';
import { useServices } from '@/services/ServicesContext';

import { toCarriedItem } from '../review/photoItems';
import { usePhotoConsent } from '../consent/usePhotoConsent';
import { useMealPhotoPaths } from '../mealPhotoPaths';
import { MAX_PENDING_PHOTO_COUNT } from '../pending/pendingPhoto';
import { usePendingPhotos } from '../pending/usePendingPhotos';
import { PhotoCamera } from './PhotoCamera';
import { PhotoCropper } from './PhotoCropper';

export function PhotoTab({ draft, onSelectTab, onClose }: AddFoodTabProps): ReactElement {
  const { t } = useTranslation('capture');
  const { images, fileStorage, clock, network, crashReporter } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const contentStyle = useSheetContentStyle();
  const { recipient, consentedRecipient, requestConsent } = usePhotoConsent();
  const { getPhotoPath } = useMealPhotoPaths();
  const { photos, addPhoto } = usePendingPhotos();
  const [image, setImage] = useState<PreparedImage | null>(null);
  // The button stays on screen while the sheet closes, so a second tap can still arrive.
  const isQueuedRef = useRef(false);

  async function queuePhoto(sourceUri: string, region: CropRegion): Promise<void> {
    if (isQueuedRef.current) return;
    if (photos.length >= MAX_PENDING_PHOTO_COUNT) {
      showToast({ message: t('photo.queueFull', { max: MAX_PENDING_PHOTO_COUNT }) });
      return;
    }
    // Offline, the dialog needs a recipient that is already known; otherwise Today asks later.
    if (!consentedRecipient && (recipient || network.isOnline())) await requestConsent();

    const fileName = `${createUuid()}.jpg`;
    try {
      const { uri } = await images.prepareImage(sourceUri, region);
      await fileStorage.importFile(getPhotoPath(fileName), uri);
    } catch (error) {
      crashReporter.recordError(error);
      showToast({ message: t('photo.saveFailed') });
      return;
    }
    isQueuedRef.current = true;
    const { date, slot, items } = draft;
    const photo = { fileName, date, slot, capturedAt: clock.now(), status: 'queued' } as const;
    if (network.isOnline()) {
      // The draft continues in the photo's review, so that the meal is checked and logged once.
      addPhoto({ ...photo, items: items.map(toCarriedItem) });
      onClose();
      navigation.navigate('PhotoReview', { fileName });
      return;
    }
    // The estimate may be hours away, so the draft stays in the sheet, ready to log.
    addPhoto({ ...photo, items: [] });
    if (items.length > 0) onSelectTab('search');
    else onClose();
    showToast({ message: t('photo.queued') });
  }

  return (
    <BottomSheetScrollView contentContainerStyle={{ ...contentStyle, ...styles.content }}>
      {image ? (
        <PhotoCropper
          image={image}
          onRetake={() => setImage(null)}
          onConfirm={(region) => queuePhoto(image.uri, region)}
        />
      ) : (
        <PhotoCamera onImage={setImage} />
      )}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
