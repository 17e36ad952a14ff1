import { sumServingNutrients } from '@sorrel/domain';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Icon, NutrientTiles, Row, Sheet, Text, Touchable } from '@/components';
import type { MealDraft } from '@/components/food';
import { formatKcal, formatNumber } from '@/locales/format';
import { sizes } from '@/theme';

import { DraftItemList } from './DraftItemList';
import { toMealItems } from './draftReducer';

/** The draft's total and its log button. The total opens the review of every item. */
export function DraftFooter({ draft }: { draft: MealDraft }): ReactElement {
  const { t } = useTranslation('addFood');
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const { items, remainingKcal } = draft;
  const mealItems = toMealItems(items);
  const nutrients = sumServingNutrients(mealItems);
  const kcalText = formatKcal(nutrients.kcal);
  const remainingText = t(remainingKcal < 0 ? 'draft.over' : 'draft.left', {
    kcal: formatNumber(Math.abs(remainingKcal)),
  });
  const logButtonProps = {
    label: t('draft.log', { count: items.length }),
    isDisabled: mealItems.length < items.length,
    onPress: () => {
      setIsReviewOpen(false);
      return draft.log();
    },
  };

  return (
    <Row>
      <Touchable
        aria-label={t('draft.review', { kcal: kcalText, remaining: remainingText })}
        style={styles.summary}
        onPress={() => {
          Keyboard.dismiss();
          setIsReviewOpen(true);
        }}
      >
        <Row gap="xs">
          <Text variant="heading" isTabular style={styles.total}>
            {kcalText}
          </Text>
          <Icon icon={ChevronUp} size={16} color="textSecondary" />
        </Row>
        <Text variant="supporting">{remainingText}</Text>
      </Touchable>
      <Button {...logButtonProps} style={styles.button} />
      <Sheet
        isOpen={isReviewOpen}
        onClose={() => setIsReviewOpen(false)}
        title={t('draft.reviewTitle')}
        subtitle={remainingText}
        footer={<Button {...logButtonProps} />}
      >
        <NutrientTiles nutrients={nutrients} />
        <DraftItemList items={items} draft={draft} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  total: { flexShrink: 1 },
  button: { flex: 1 },
});
