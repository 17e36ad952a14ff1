import { useNavigation } from '@react-navigation/native';
import { toLocalDate } from '@sorrel/domain';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, FoodTile, ListGroup, ListRow } from '@/components';
import { formatRelativeDate, formatTime } from '@/locales/format';
import { useFileUri } from '@/services/fileStorage/useFileUri';
import { useCurrentDate } from '@/store';

import { useMealPhotoPaths } from '../mealPhotoPaths';
import { getPhotoStage, type PendingPhoto, type PhotoStage } from './pendingPhoto';
import { useAnalysisConditions, usePendingPhotos } from './usePendingPhotos';

const THUMBNAIL_SIZE = 64;
const BADGES = {
  analyzing: { tone: 'neutral', icon: Sparkles },
  ready: { tone: 'primary', icon: Sparkles },
  offline: { tone: 'neutral', icon: Clock },
  consent_required: { tone: 'warning', icon: CircleHelp },
  failed: { tone: 'warning', icon: CircleHelp },
} as const;

function getBadgeKey(stage: PhotoStage): keyof typeof BADGES {
  return stage in BADGES ? (stage as keyof typeof BADGES) : 'failed';
}

function PendingPhotoRow({ photo }: { photo: PendingPhoto }): ReactElement {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { fileName, date, slot, capturedAt } = photo;
  const dateText = formatRelativeDate(date, useCurrentDate());
  const photoUri = useFileUri(useMealPhotoPaths().getPhotoPath(fileName));
  const badgeKey = getBadgeKey(getPhotoStage(photo, useAnalysisConditions()));
  return (
    <ListRow
      leading={<FoodTile photoUri={photoUri} size={THUMBNAIL_SIZE} />}
      title={t(`pending.titles.${slot}`)}
      subtitle={
        toLocalDate(capturedAt) === date
          ? t('pending.captureTime', { date: dateText, time: formatTime(capturedAt) })
          : dateText
      }
      onPress={() => navigation.navigate('PhotoReview', { fileName })}
    >
      <Badge label={t(`pending.${badgeKey}`)} {...BADGES[badgeKey]} />
    </ListRow>
  );
}

/** Lists the photos of every date, so that none is forgotten when the day ends. */
export function PendingPhotoCards(): ReactElement | null {
  const { photos } = usePendingPhotos();
  if (photos.length === 0) return null;
  return (
    <ListGroup>
      {photos.map((photo) => (
        <PendingPhotoRow key={photo.fileName} photo={photo} />
      ))}
    </ListGroup>
  );
}
