import { CameraView, type CameraViewProps } from 'expo-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton, Row } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { CornerBracket, CORNERS } from './CornerBracket';

interface ViewfinderProps {
  /** False while the permission is being asked for. */
  isCameraOn: boolean;
  cameraProps: CameraViewProps & { ref?: Ref<CameraView> };
  /** Above the brackets. */
  header?: ReactNode;
  /** Below the brackets, before the torch button. */
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

export function Viewfinder({
  isCameraOn,
  cameraProps,
  header,
  children,
  style,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('capture');
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={[styles.frame, style]}>
      {isCameraOn && (
        <CameraView enableTorch={isTorchOn} style={StyleSheet.absoluteFill} {...cameraProps} />
      )}
      <View style={styles.overlay}>
        {header}
        <View style={styles.target}>
          {CORNERS.map((corner) => (
            <CornerBracket key={corner} corner={corner} isRounded />
          ))}
        </View>
        <Row justify="space-between">
          {children}
          <IconButton
            variant="media"
            icon={isTorchOn ? Zap : ZapOff}
            label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.media },
  overlay: { flex: 1, gap: spacing.lg, padding: spacing.lg },
  target: { flex: 1, margin: spacing.sm },
}));
