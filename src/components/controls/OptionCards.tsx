import type { ReactElement } from 'react';

import { createStyles, spacing } from '@/theme';

import { Column } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { IconTile } from '../content/IconTile';
import { CheckMark } from './CheckMark';
import type { Option } from './option';

interface OptionCardsProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

/** Large cards with single selection. */
export function OptionCards<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: OptionCardsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" role="radiogroup" aria-label={accessibilityLabel}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selected]}
          >
            {option.icon && (
              <IconTile icon={option.icon} tone={isSelected ? 'primary' : 'neutral'} />
            )}
            <Column flex={1} gap="none">
              <Text variant="rowTitle">{option.label}</Text>
              {option.description !== undefined && (
                <Text variant="supporting">{option.description}</Text>
              )}
            </Column>
            <CheckMark isChecked={isSelected} />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
}));
