import { VideoView } from 'expo-video';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Column, Icon, Text, useAnnouncement } from '@/components';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { useLivePlayer } from '../hooks/useLivePlayer';

interface StageMessageProps {
  title: string;
  message?: string;
  symbol: ReactNode;
}

function StageMessage({ title, message, symbol }: StageMessageProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <Column
      accessible
      align="center"
      justify="center"
      gap="xs"
      style={[StyleSheet.absoluteFill, styles.message]}
    >
      {symbol}
      <Text variant="heading" color="onMedia" align="center" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="supporting" color="onMedia" align="center" maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
      )}
    </Column>
  );
}

export function WaitingStage(props: { title: string; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stage}>
      <StageMessage {...props} symbol={<Icon icon={Hourglass} size={28} color="onMedia" />} />
    </View>
  );
}

export function LiveStage({
  streamUrl,
  isHost,
}: {
  streamUrl: string;
  isHost: boolean;
}): ReactElement {
  const { t } = useTranslation('classes');
  const styles = useStyles();
  const { colors } = useTheme();
  // The host's microphone would pick up their own delayed voice.
  const { player, connection } = useLivePlayer(streamUrl, { isMuted: isHost });
  const reconnectingMessage = t(
    isHost ? 'room.hostReconnectingMessage' : 'room.reconnectingMessage',
  );
  return (
    <View style={styles.stage}>
      {/* Android does not clip the default SurfaceView to rounded corners. */}
      <VideoView
        aria-label={t('room.video')}
        player={player}
        surfaceType="textureView"
        playsInline
        style={styles.video}
      />
      {connection === 'buffering' && (
        <ActivityIndicator
          aria-label={t('room.connecting')}
          color={colors.onMedia}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(connection === 'connecting' || connection === 'reconnecting') && (
        <StageMessage
          title={t(`room.${connection}`)}
          message={connection === 'reconnecting' ? reconnectingMessage : undefined}
          symbol={<ActivityIndicator color={colors.onMedia} />}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stage: {
    aspectRatio: 16 / 9,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.media,
  },
  video: { width: '100%', height: '100%' },
  message: { padding: spacing.lg, backgroundColor: colors.media },
}));
