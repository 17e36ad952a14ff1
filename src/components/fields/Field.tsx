import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { useAnnouncement } from '../base/announcements';
import { Column } from '../base/Stack';
import { Text } from '../base/Text';

export interface FieldProps {
  label: string;
  /** Screen readers still read the label. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  /** For tall controls, whose end may be scrolled out of view. */
  isErrorAbove?: boolean;
  children: ReactNode;
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  isErrorAbove,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  const errorText = error !== undefined && (
    <Text variant="supporting" color="danger" role="alert">
      {error}
    </Text>
  );
  return (
    <Column gap="none" style={[{ gap: 6 }, style]}>
      {!isLabelHidden && (
        <Text variant="supporting" weight="medium">
          {label}
        </Text>
      )}
      {isErrorAbove && errorText}
      {children}
      {!isErrorAbove && errorText}
      {error === undefined && hint !== undefined && <Text variant="supporting">{hint}</Text>}
    </Column>
  );
}

export const useFieldBoxStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  disabled: { borderColor: colors.inset, backgroundColor: colors.inset },
}));
