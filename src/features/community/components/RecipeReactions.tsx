import type { PublishedRecipe } from '@sorrel/domain';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components';
import { formatNumber } from '@/locales/format';
import { sizes, spacing } from '@/theme';

import { useLike } from '../hooks/useLike';

interface RecipeReactionsProps {
  published: PublishedRecipe;
  onCommentsPress: () => void;
}

export function RecipeReactions({
  published,
  onCommentsPress,
}: RecipeReactionsProps): ReactElement {
  const { t } = useTranslation('community');
  const { isLiked, likeCount, toggleLike } = useLike(published);
  const { commentCount, moderationStatus } = published;
  return (
    <Row gap="none" style={styles.reactions}>
      <Touchable
        aria-label={t('card.like', { count: likeCount })}
        aria-selected={isLiked}
        disabled={moderationStatus !== 'clear'}
        onPress={() => void toggleLike()}
        style={styles.button}
      >
        <Icon icon={Heart} color="accent" isFilled={isLiked} />
        <Text color={isLiked ? 'accent' : 'textSecondary'} isTabular>
          {formatNumber(likeCount)}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('card.comments', { count: commentCount })}
        onPress={onCommentsPress}
        style={styles.button}
      >
        <Icon icon={MessageCircle} />
        <Text color="textSecondary" isTabular>
          {formatNumber(commentCount)}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  reactions: { marginRight: -spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
