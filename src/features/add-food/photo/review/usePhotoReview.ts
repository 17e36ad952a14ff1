import { useNavigation } from '@react-navigation/native';
import type { FoodServing, MealSlot } from '@sorrel/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as createUuid } from 'uuid';

import { useToast } from '@/components';
import { useLogMeal } from '@/components/food';

import {
  getPhotoStage,
  type PendingPhoto,
  type PhotoItem,
  type PhotoStage,
} from '../pending/pendingPhoto';
import {
  type PhotoUpdate,
  useAnalysisConditions,
  usePendingPhotos,
} from '../pending/usePendingPhotos';

export interface PhotoReview {
  photo: PendingPhoto;
  stage: PhotoStage;
  changeSlot: (slot: MealSlot) => void;
  /** Before an estimate has arrived, this switches the photo to logging by hand. */
  addItem: (serving: FoodServing) => void;
  updateItem: (id: string, changes: Partial<PhotoItem>) => void;
  removeItem: (item: PhotoItem) => void;
  retryAnalysis: () => void;
  /** Continues with the foods that came from the draft. */
  skipAnalysis: () => void;
  confirmMeal: () => Promise<void>;
  discardPhoto: () => void;
}

/** Every edit is stored with the pending photo, so leaving the screen loses nothing. */
export function usePhotoReview(photo: PendingPhoto): PhotoReview {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const showToast = useToast();
  const logMeal = useLogMeal();
  const { addPhoto, updatePhoto, removePhoto } = usePendingPhotos();
  const stage = getPhotoStage(photo, useAnalysisConditions());
  // The buttons stay on screen during the closing transition, so a second tap can still arrive.
  const isClosingRef = useRef(false);
  const { fileName, date, slot } = photo;
  const changePhoto = (getChanges: PhotoUpdate): void => updatePhoto(fileName, getChanges);

  function closeReview(): void {
    removePhoto(fileName);
    navigation.goBack();
  }

  return {
    photo,
    stage,
    changeSlot: (nextSlot) => changePhoto(() => ({ slot: nextSlot })),
    addItem: (serving) =>
      changePhoto(({ items }) => ({
        status: 'ready',
        items: [...items, { ...serving, id: createUuid() }],
      })),
    updateItem: (id, changes) =>
      changePhoto(({ items }) => ({
        items: items.map((item) =>
          item.id === id ? { ...item, ...changes, isFlagged: false } : item,
        ),
      })),
    skipAnalysis: () => changePhoto(() => ({ status: 'ready' })),
    retryAnalysis: () => changePhoto(() => ({ status: 'queued' })),

    removeItem(item) {
      const itemIndex = photo.items.findIndex(({ id }) => id === item.id);
      changePhoto(({ items }) => ({ items: items.filter(({ id }) => id !== item.id) }));
      showToast({
        message: t('review.removed', { name: item.food.name }),
        onUndo: async () =>
          changePhoto(({ items }) => ({
            items: [...items.slice(0, itemIndex), item, ...items.slice(itemIndex)],
          })),
      });
    },

    async confirmMeal() {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      const items = photo.items.map(({ food, amount, aiConfidence }) => ({
        food,
        amount,
        aiConfidence,
        photoFileName: fileName,
      }));
      isClosingRef.current = await logMeal({ date, slot, items, onUndo: () => addPhoto(photo) });
      if (isClosingRef.current) closeReview();
    },

    discardPhoto() {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      closeReview();
      showToast({ message: t('review.discarded'), onUndo: async () => addPhoto(photo) });
    },
  };
}
