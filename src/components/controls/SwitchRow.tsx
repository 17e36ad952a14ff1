import type { ReactElement } from 'react';

import { usePlatformComponents } from '@/services/PlatformComponents';
import { useTheme } from '@/theme';

import { ListRow, type ListRowProps } from '../content/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  /** Names the switch where `title` alone is ambiguous. */
  accessibilityLabel?: string;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  accessibilityLabel,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { Switch } = usePlatformComponents();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // `Switch` does not translate `aria-label` for the native view.
          accessibilityLabel={accessibilityLabel ?? rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.borderStrong, true: colors.primary }}
          ios_backgroundColor={colors.borderStrong}
          thumbColor={colors.onMedia}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
