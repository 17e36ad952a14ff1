import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconButton, ProgressBar, Row, Text } from '@/components';
import { spacing } from '@/theme';

import { countBasketItems } from './groceryRows';
import type { GroceryRecord } from './useGroceryList';

interface BasketProgressProps {
  records: readonly GroceryRecord[];
  onAdd: () => void;
}

export function BasketProgress({ records, onAdd }: BasketProgressProps): ReactElement {
  const { t } = useTranslation('grocery');
  const { itemCount, checkedCount, increasedCount } = countBasketItems(records);
  const isComplete = checkedCount === itemCount && increasedCount === 0;
  const countText = isComplete ? t('complete') : t('progress', { checkedCount, itemCount });
  const increasedText = increasedCount > 0 && t('increased', { count: increasedCount });
  return (
    <Row gap="lg" style={styles.container}>
      <Column flex={1} gap="xs">
        <Row wrap aria-hidden gap="none" justify="space-between">
          <Text
            variant="supporting"
            color={isComplete ? 'primary' : 'text'}
            weight="medium"
            isTabular
          >
            {countText}
          </Text>
          {increasedText && (
            <Text variant="supporting" color="warning" weight="medium">
              {increasedText}
            </Text>
          )}
        </Row>
        <ProgressBar
          progress={checkedCount / itemCount}
          label={[countText, increasedText].filter(Boolean).join(', ')}
        />
      </Column>
      <IconButton variant="tinted" icon={Plus} label={t('add')} onPress={onAdd} />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
