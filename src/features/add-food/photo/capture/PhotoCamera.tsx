import type { CameraView } from 'expo-camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, playImpactHaptic, Touchable, useToast } from '@/components';
import { usePendingPress } from '@/components/buttons/usePendingPress';
import type { PreparedImage } from '@/services/images/ImageService';
import { useServices } from '@/services/ServicesContext';
import { createStyles, radius, spacing } from '@/theme';

import { CameraProblem } from '../../camera/CameraProblem';
import { MediaCaption } from '../../camera/MediaCaption';
import { useCameraAccess } from '../../camera/useCameraAccess';
import { Viewfinder } from '../../camera/Viewfinder';

const SHUTTER_SIZE = 72;

function ShutterButton({
  isReady,
  onPress,
}: {
  isReady: boolean;
  onPress: () => Promise<void>;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('capture');
  const { isPending, handlePress } = usePendingPress(onPress);
  const isDisabled = !isReady || isPending;
  return (
    <Touchable
      aria-label={t('photo.take')}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.shutter}
    >
      <View style={[styles.shutterCenter, isDisabled && styles.disabled]} />
    </Touchable>
  );
}

export function PhotoCamera({
  onImage,
}: {
  onImage: (image: PreparedImage) => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('capture');
  const { images, crashReporter } = useServices();
  const showToast = useToast();
  const access = useCameraAccess();
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  async function acquireImage(readImage: () => Promise<PreparedImage | null>): Promise<void> {
    try {
      const image = await readImage();
      if (image) onImage(image);
    } catch (error) {
      crashReporter.recordError(error);
      showToast({ message: t('photo.readFailed') });
    }
  }

  async function takePicture(): Promise<PreparedImage | null> {
    playImpactHaptic();
    const picture = await cameraRef.current?.takePictureAsync();
    return picture ? images.prepareImage(picture.uri) : null;
  }

  const galleryAction = {
    label: t('photo.choose'),
    onPress: () => acquireImage(() => images.pickImage()),
  };

  if (access === 'denied' || status === 'failed') {
    return (
      <CameraProblem
        isDenied={access === 'denied'}
        deniedMessage={t('photo.deniedMessage')}
        onRetry={() => setStatus('starting')}
        manualAction={galleryAction}
      />
    );
  }
  return (
    <Viewfinder
      isCameraOn={access === 'granted'}
      cameraProps={{
        ref: cameraRef,
        onCameraReady: () => setStatus('ready'),
        onMountError: () => setStatus('failed'),
      }}
      header={<MediaCaption text={t('photo.guidance')} />}
      style={styles.viewfinder}
    >
      <IconButton variant="media" icon={Images} {...galleryAction} />
      <ShutterButton isReady={status === 'ready'} onPress={() => acquireImage(takePicture)} />
    </Viewfinder>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewfinder: { flex: 1 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: colors.onMedia,
    backgroundColor: colors.mediaScrim,
  },
  shutterCenter: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.onMedia },
  disabled: { opacity: 0.4 },
}));
