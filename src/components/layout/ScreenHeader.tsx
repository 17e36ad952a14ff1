import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../base/fontScale';
import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';
import { useIsCompact } from '../base/useIsCompact';
import { IconButton } from '../buttons/IconButton';
import { useIsInTab } from './useBottomInset';

/** Larger buttons would leave no room for the title. */
const MAX_ACTION_FONT_SCALE = 1.15;
/** What fits between the back button and the actions of a narrow screen. */
const MAX_CROWDED_SUBTITLE_LENGTH = 18;

export interface ScreenHeaderProps {
  title?: string;
  /** Above the title in a tab, below it elsewhere. */
  subtitle?: string;
  /** Between the back button and the title. Without a title it may fill the row. */
  headerLeading?: ReactNode;
  headerActions?: ReactNode;
  /** Replaces `navigation.goBack`; `null` removes the back button. Tabs have none. */
  onBack?: (() => void) | null;
}

export function ScreenHeader({
  title,
  subtitle,
  headerLeading,
  headerActions,
  onBack,
}: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInTab = useIsInTab();
  const isCompact = useIsCompact();
  const hasBackButton = !isInTab && onBack !== null;
  if (!hasBackButton && title === undefined && !headerLeading && !headerActions) return null;

  const isCrowded = isCompact && !isInTab && Boolean(headerActions ?? headerLeading);
  const hasSubtitleRow = isCrowded && (subtitle?.length ?? 0) > MAX_CROWDED_SUBTITLE_LENGTH;
  const subtitleText = subtitle !== undefined && (
    <Text variant="supporting" numberOfLines={isInTab ? 1 : 2}>
      {subtitle}
    </Text>
  );
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <Row gap={isCompact ? 'sm' : 'md'} justify="space-between" style={styles.header}>
        {hasBackButton && (
          <View style={isCompact && styles.compactBack}>
            <IconButton
              variant={isCompact ? 'plain' : 'neutral'}
              icon={ArrowLeft}
              label={t('actions.back')}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          </View>
        )}
        {headerLeading}
        {title !== undefined && (
          <Column flex={1} gap="none">
            {isInTab && subtitleText}
            <Text
              variant={isInTab ? 'title' : 'heading'}
              role="heading"
              numberOfLines={isInTab ? 1 : 2}
              adjustsFontSizeToFit={isInTab}
              style={isCompact && (isInTab ? styles.compactTabTitle : styles.compactTitle)}
            >
              {title}
            </Text>
            {!isInTab && !hasSubtitleRow && subtitleText}
          </Column>
        )}
        {headerActions && (
          <MaxFontScaleContext value={MAX_ACTION_FONT_SCALE}>
            <Row gap={isCompact ? 'xs' : 'sm'}>{headerActions}</Row>
          </MaxFontScaleContext>
        )}
      </Row>
      {hasSubtitleRow && <View style={styles.subtitleRow}>{subtitleText}</View>}
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.tile + 2 * spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  // Without its circle, the arrow takes only the width of its icon from the title.
  compactBack: { marginHorizontal: -spacing.md },
  compactTitle: { fontSize: 16, lineHeight: 20 },
  compactTabTitle: { fontSize: 21 },
  subtitleRow: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
