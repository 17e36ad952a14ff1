import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { MAX_PINNED_FONT_SCALE, useIsLargeText } from '../base/fontScale';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import type { Option } from './option';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `tab` switches views; `radio` chooses a form value. */
  role?: 'tab' | 'radio';
  accessibilityLabel?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  role = 'tab',
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasEqualWidths = options.length === 2 && !isLargeText;
  const selectedStyle = role === 'tab' ? styles.selectedTab : styles.selectedRadio;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={accessibilityLabel}
      style={[styles.track, isLargeText && styles.wrapping]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualWidths && styles.equalWidth]}
          >
            <View style={[styles.thumb, isSelected && selectedStyle]}>
              <Text
                variant="rowTitle"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.inset },
  // A segment is as wide as its label plus an equal share of the rest, so long labels fit.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  equalWidth: { flexBasis: 0 },
  wrapping: { flexWrap: 'wrap' },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.button - spacing.xs,
  },
  // A form value needs a clearer mark than a tab, whose content already shows the selection.
  selectedRadio: {
    backgroundColor: colors.surface,
    boxShadow: `inset 0 0 0 1.5px ${colors.primary}`,
  },
  selectedTab: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
  label: { fontSize: 14 },
}));
