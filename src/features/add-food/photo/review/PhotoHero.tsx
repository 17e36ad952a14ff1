import { Image } from 'expo-image';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, useIsCompact } from '@/components';
import { useFileUri } from '@/services/fileStorage/useFileUri';
import { createStyles, radius, spacing } from '@/theme';

import { MediaCaption } from '../../camera/MediaCaption';
import { useMealPhotoPaths } from '../mealPhotoPaths';
import type { PendingPhoto } from '../pending/pendingPhoto';

interface PhotoHeroProps {
  photo: PendingPhoto;
  isAnalyzing: boolean;
}

export function PhotoHero({
  photo: { fileName, estimateKind },
  isAnalyzing,
}: PhotoHeroProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('capture');
  const uri = useFileUri(useMealPhotoPaths().getPhotoPath(fileName));
  const isCompact = useIsCompact();
  const isSample = estimateKind === 'sample';
  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      {uri && (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={t('photo.label')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isAnalyzing && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <MediaCaption isBusy text={t('pending.analyzing')} />
        </View>
      )}
      {estimateKind && (
        <Row gap="xs" style={styles.origin}>
          <Icon icon={isSample ? FlaskConical : Sparkles} size={14} color="accent" />
          <Text variant="caption" color="text" style={styles.originText}>
            {t(isSample ? 'review.sample' : 'review.estimated')}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    height: 200,
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  compactHero: { height: 128 },
  scrim: { justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.mediaScrim },
  origin: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  originText: { flexShrink: 1 },
}));
