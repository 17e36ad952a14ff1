import type { IllustrationId } from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Column } from '../base/Stack';
import { Text } from '../base/Text';
import { Button } from '../buttons/Button';
import type { Action } from '../buttons/usePendingPress';
import { FoodTile } from '../content/FoodTile';
import { IconTile } from '../content/IconTile';

const ARTWORK_SIZE = 88;

export interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: IllustrationId;
  /** Replaces the illustration. */
  icon?: LucideIcon;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  title,
  message,
  illustration = 'seedling',
  icon,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={ARTWORK_SIZE} />
      ) : (
        <FoodTile illustration={illustration} size={ARTWORK_SIZE} />
      )}
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap="xs">
          {action && <Button variant="tinted" size="small" {...action} />}
          {secondaryAction && <Button variant="plain" size="small" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxxl, paddingHorizontal: spacing.lg },
  text: { maxWidth: 320 },
});
