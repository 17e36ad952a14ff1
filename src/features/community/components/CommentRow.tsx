import { type RecipeComment, toLocalDate } from '@sorrel/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Column, IconButton, Row, Text } from '@/components';
import { formatRelativeDate } from '@/locales/format';
import { useCurrentDate } from '@/store';
import { spacing } from '@/theme';

interface CommentRowProps {
  comment: RecipeComment;
  recipeAuthorId: string;
  onMenuPress: (comment: RecipeComment) => void;
}

export function CommentRow({
  comment,
  recipeAuthorId,
  onMenuPress,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation('community');
  const currentDate = useCurrentDate();
  const { author, text, createdAt } = comment;
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Avatar name={author.name} size={36} />
      <Column accessible flex={1} gap="none">
        <Row wrap style={styles.heading}>
          <Text variant="rowTitle">{author.name}</Text>
          {author.id === recipeAuthorId && <Badge label={t('comments.author')} />}
          <Text variant="supporting">
            {formatRelativeDate(toLocalDate(createdAt), currentDate, 'short')}
          </Text>
        </Row>
        <Text>{text}</Text>
      </Column>
      <View style={styles.menu}>
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={t('comments.options', { name: author.name })}
          onPress={() => onMenuPress(comment)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  heading: { rowGap: 0, marginBottom: 2 },
  menu: { margin: -spacing.md, marginBottom: 0 },
});
