import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../base/fontScale';
import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';
import { IconButton } from '../buttons/IconButton';
import { useIsInTab } from './useBottomInset';

/** Larger buttons would leave no room for the title. */
const MAX_ACTION_FONT_SCALE = 1.15;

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
  const hasBackButton = !isInTab && onBack !== null;
  if (!hasBackButton && title === undefined && !headerLeading && !headerActions) return null;

  const subtitleText = subtitle !== undefined && (
    <Text variant="supporting" numberOfLines={1}>
      {subtitle}
    </Text>
  );
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <Row gap="md" justify="space-between" style={styles.header}>
        {hasBackButton && (
          <IconButton
            icon={ArrowLeft}
            label={t('actions.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        {headerLeading}
        {title !== undefined && (
          <Column flex={1} gap="none">
            {isInTab && subtitleText}
            <Text
              variant={isInTab ? 'title' : 'heading'}
              role="heading"
              numberOfLines={isInTab ? 1 : 2}
            >
              {title}
            </Text>
            {!isInTab && subtitleText}
          </Column>
        )}
        {headerActions && (
          <MaxFontScaleContext value={MAX_ACTION_FONT_SCALE}>
            <Row>{headerActions}</Row>
          </MaxFontScaleContext>
        )}
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.tile + 2 * spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
