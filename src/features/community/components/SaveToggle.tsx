import type { Recipe } from '@sorrel/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components';
import { useSaveRecipeAction } from '@/components/recipes';
import { createStyles, radius, sizes, spacing } from '@/theme';

const DISC_SIZE = 36;

/** The bookmark in the top corner of a feed card. */
export function SaveToggle({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { isSaved, onPress } = useSaveRecipeAction(recipe);
  return (
    <Touchable
      aria-label={t('card.save', { title: recipe.title })}
      aria-selected={isSaved}
      onPress={() => void onPress()}
      style={styles.button}
    >
      <View style={styles.disc}>
        <Icon icon={Bookmark} size={18} color={isSaved ? 'primary' : 'text'} isFilled={isSaved} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
