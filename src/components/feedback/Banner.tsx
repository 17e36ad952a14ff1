import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing, type Tone, TONES, useTheme } from '@/theme';

import { useAnnouncement } from '../base/announcements';
import { Icon } from '../base/Icon';
import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { IconButton } from '../buttons/IconButton';
import { type Action, usePendingPress } from '../buttons/usePendingPress';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  onDismiss?: () => void;
}

function BannerAction({ action, tone }: { action: Action; tone: Tone }): ReactElement {
  const { isPending, handlePress } = usePendingPress(action.onPress);
  return (
    <Touchable disabled={isPending} onPress={handlePress} style={styles.action}>
      <Text variant="rowTitle" color={tone === 'neutral' ? 'primary' : TONES[tone].color}>
        {action.label}
      </Text>
    </Touchable>
  );
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = Info,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  useAnnouncement(tone === 'warning' || tone === 'danger' ? (title ?? message) : undefined);
  return (
    <Row gap="md" align="flex-start" style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <Icon icon={icon} color={color} />
      <Column flex={1} gap="none">
        <Column accessible role="alert" gap="xs">
          {title !== undefined && <Text variant="rowTitle">{title}</Text>}
          <Text color={title === undefined ? 'text' : 'textSecondary'} style={styles.message}>
            {message}
          </Text>
        </Column>
        {action && <BannerAction action={action} tone={tone} />}
      </Column>
      {onDismiss && (
        <Row style={styles.dismiss}>
          <IconButton variant="plain" icon={X} label={t('actions.dismiss')} onPress={onDismiss} />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.button, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
  dismiss: { margin: -spacing.md, marginLeft: 0 },
});
