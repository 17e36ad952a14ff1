import type { StaticScreenProps } from '@react-navigation/native';
import { MAX_DAILY_PHOTO_ANALYSES } from '@sorrel/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Chip,
  ListGroup,
  OptionSheet,
  Screen,
  SkeletonList,
  useIsCompact,
  useSlotOptions,
} from '@/components';
import { FoodPickerSheet, FoodRow } from '@/components/food';
import { formatRelativeDate } from '@/locales/format';
import { useCurrentDate } from '@/store';

import type { PendingPhoto } from '../pending/pendingPhoto';
import { usePendingPhotos } from '../pending/usePendingPhotos';
import { AnalysisProgress } from './AnalysisProgress';
import { PhotoHero } from './PhotoHero';
import { PhotoItemList } from './PhotoItemList';
import { ReviewFooter } from './ReviewFooter';
import { usePhotoReview } from './usePhotoReview';

function PhotoReviewContent({ photo }: { photo: PendingPhoto }): ReactElement {
  const { t } = useTranslation(['capture', 'addFood', 'common']);
  const slotOptions = useSlotOptions();
  const currentDate = useCurrentDate();
  const isCompact = useIsCompact();
  const review = usePhotoReview(photo);
  const [openSheet, setOpenSheet] = useState<'slot' | 'food'>();
  const { stage } = review;
  const slotName = t(`common:slots.${photo.slot}`);
  const openFoodPicker = (): void => setOpenSheet('food');
  const logManually = photo.items.length > 0 ? review.skipAnalysis : openFoodPicker;
  const hasOwnItems = photo.items.some(({ aiConfidence }) => aiConfidence === undefined);
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Screen
      title={t(stage === 'ready' && !isCompact ? 'review.title' : 'review.shortTitle')}
      subtitle={
        photo.date === currentDate ? undefined : formatRelativeDate(photo.date, currentDate)
      }
      headerActions={
        <Chip
          label={slotName}
          accessibilityLabel={t('review.changeSlot', { slot: slotName })}
          trailingIcon={ChevronDown}
          onPress={() => setOpenSheet('slot')}
        />
      }
      footer={stage !== 'analyzing' && <ReviewFooter review={review} onLogManually={logManually} />}
    >
      <PhotoHero photo={photo} isAnalyzing={stage === 'analyzing'} />
      {stage === 'analyzing' && <AnalysisProgress onLogManually={logManually} />}
      {stage === 'ready' && <PhotoItemList review={review} onAddFood={openFoodPicker} />}
      {stage !== 'analyzing' && stage !== 'ready' && (
        <Banner
          title={t(`problems.${stage}.title`, { dailyLimit: MAX_DAILY_PHOTO_ANALYSES })}
          message={t(`problems.${stage}.message`)}
        />
      )}
      {stage !== 'ready' && hasOwnItems && (
        <ListGroup title={t('review.carriedItems')}>
          {photo.items.map(({ id, food, amount }) => (
            <FoodRow key={id} food={food} amount={amount} />
          ))}
        </ListGroup>
      )}
      <Button
        variant="plain"
        size="small"
        label={t(hasOwnItems ? 'review.discardMeal' : 'review.discard')}
        onPress={review.discardPhoto}
      />
      <OptionSheet
        isOpen={openSheet === 'slot'}
        onClose={closeSheet}
        title={t('addFood:header.chooseSlot')}
        options={slotOptions}
        value={photo.slot}
        onChange={review.changeSlot}
      />
      <FoodPickerSheet
        isOpen={openSheet === 'food'}
        onClose={closeSheet}
        title={t('review.addFood')}
        confirmLabel={t('review.add')}
        onPick={review.addItem}
      />
    </Screen>
  );
}

export function PhotoReviewScreen({
  route,
}: StaticScreenProps<{ fileName: string }>): ReactElement {
  const { photos } = usePendingPhotos();
  const storedPhoto = photos.find(({ fileName }) => fileName === route.params.fileName);
  // A logged or discarded photo stays on screen during the closing transition.
  const [photo, setPhoto] = useState(storedPhoto);
  if (storedPhoto && storedPhoto !== photo) setPhoto(storedPhoto);

  if (photo) return <PhotoReviewContent photo={photo} />;
  return (
    <Screen>
      <SkeletonList />
    </Screen>
  );
}
