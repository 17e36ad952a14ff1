import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconButton } from '@/components';
import { createStyles, radius, sizes } from '@/theme';

interface AddButtonProps {
  label: string;
  doneLabel: string;
  isDone: boolean;
  onPress: () => unknown;
}

/** A plus that becomes a check mark, so that a double tap adds once. */
export function AddButton({ label, doneLabel, isDone, onPress }: AddButtonProps): ReactElement {
  const styles = useStyles();
  if (!isDone) return <IconButton variant="tinted" icon={Plus} label={label} onPress={onPress} />;
  return (
    <View accessible role="img" aria-label={doneLabel} style={styles.done}>
      <Icon icon={Check} color="onPrimary" strokeWidth={2.25} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  done: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
