import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button, Column, Row, useBackHandler } from '@/components';
import { scaleSize, type Size } from '@/services/images/imageGeometry';
import { type CropRegion, type PreparedImage, WHOLE_IMAGE } from '@/services/images/ImageService';
import { createStyles, radius, spacing } from '@/theme';

import { MediaCaption } from '../../camera/MediaCaption';
import { CropOverlay } from './CropOverlay';

interface PhotoCropperProps {
  image: PreparedImage;
  onRetake: () => void;
  onConfirm: (region: CropRegion) => Promise<void>;
}

export function PhotoCropper({ image, onRetake, onConfirm }: PhotoCropperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('capture');
  const region = useSharedValue(WHOLE_IMAGE);
  const [stageSize, setStageSize] = useState<Size>();
  const size =
    stageSize &&
    scaleSize(image, Math.min(stageSize.width / image.width, stageSize.height / image.height));
  useBackHandler(true, onRetake);

  return (
    <Column flex={1}>
      <View style={styles.frame}>
        <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
          {size && (
            <View style={[styles.image, size]}>
              <Image
                source={{ uri: image.uri }}
                accessible
                accessibilityLabel={t('photo.cropLabel')}
                style={StyleSheet.absoluteFill}
              />
              <CropOverlay region={region} size={size} />
            </View>
          )}
        </View>
        <MediaCaption text={t('photo.cropGuidance')} />
      </View>
      <Row align="stretch">
        <Button variant="neutral" label={t('photo.retake')} onPress={onRetake} />
        <Button
          label={t('photo.use')}
          onPress={() => onConfirm(region.get())}
          style={styles.confirm}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.media,
  },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute', overflow: 'hidden' },
  confirm: { flex: 1 },
}));
