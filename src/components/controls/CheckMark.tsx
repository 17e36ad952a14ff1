import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { Icon } from '../base/Icon';

/** The visual part of a checkbox or radio button. Its parent carries the role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={15} color="onPrimary" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
