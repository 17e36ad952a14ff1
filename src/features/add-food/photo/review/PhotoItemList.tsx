import { MAX_PHOTO_ITEM_COUNT, sumServingNutrients } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Icon,
  ListGroup,
  MacroChips,
  Row,
  Text,
  Touchable,
  useChangeAnnouncement,
} from '@/components';
import { AmountSheet, FoodPickerSheet } from '@/components/food';
import { formatKcal, formatNumber } from '@/locales/format';
import { useMemberFoods } from '@/store/foods';
import { sizes, spacing } from '@/theme';

import type { PhotoItem } from '../pending/pendingPhoto';
import { ItemEditSheet } from './ItemEditSheet';
import { PhotoItemRow } from './PhotoItemRow';
import type { PhotoReview } from './usePhotoReview';

type EditorStep = 'amount' | 'details' | 'replace';

interface PhotoItemListProps {
  review: PhotoReview;
  onAddFood: () => void;
}

export function PhotoItemList({ review, onAddFood }: PhotoItemListProps): ReactElement {
  const { t } = useTranslation(['capture', 'addFood', 'common']);
  const { findLastAmount } = useMemberFoods();
  const [editor, setEditor] = useState<{ item: PhotoItem; step: EditorStep }>();
  const { items, estimateKind } = review.photo;
  const nutrients = sumServingNutrients(items);
  useChangeAnnouncement(formatKcal(nutrients.kcal));
  const closeEditor = (): void => setEditor(undefined);

  function saveEditedItem(changes: Partial<PhotoItem>): void {
    closeEditor();
    if (editor) review.updateItem(editor.item.id, changes);
  }

  return (
    <>
      <Card>
        <Row wrap justify="space-between">
          <Row accessible gap="xs" align="baseline">
            <Text variant="display" isTabular>
              {formatNumber(nutrients.kcal)}
            </Text>
            <Text variant="supporting">{t('common:units.kcal')}</Text>
          </Row>
          <MacroChips nutrients={nutrients} />
        </Row>
      </Card>
      <ListGroup>
        {items.map((item) => (
          <PhotoItemRow
            key={item.id}
            item={item}
            usualAmount={item.aiConfidence === undefined ? undefined : findLastAmount(item.food)}
            onAmountChange={(amount) => review.updateItem(item.id, { amount })}
            onTypeAmount={() => setEditor({ item, step: 'amount' })}
            onEdit={() => setEditor({ item, step: 'details' })}
          />
        ))}
        {items.length < MAX_PHOTO_ITEM_COUNT && (
          <Touchable onPress={onAddFood} style={styles.addRow}>
            <Icon icon={Plus} color="primary" />
            <Text variant="rowTitle" color="primary" style={styles.addText}>
              {t(estimateKind ? 'review.addMissed' : 'review.addFood')}
            </Text>
          </Touchable>
        )}
      </ListGroup>
      <AmountSheet
        item={editor?.step === 'amount' ? editor.item : null}
        onClose={closeEditor}
        confirmLabel={t('addFood:draft.update')}
        onConfirm={(amount) => saveEditedItem({ amount })}
      />
      <ItemEditSheet
        item={editor?.step === 'details' ? editor.item : undefined}
        onClose={closeEditor}
        onSave={(food) => saveEditedItem({ food })}
        onReplace={() => editor && setEditor({ ...editor, step: 'replace' })}
        onRemove={() => {
          closeEditor();
          if (editor) review.removeItem(editor.item);
        }}
      />
      <FoodPickerSheet
        isOpen={editor?.step === 'replace'}
        onClose={closeEditor}
        title={t('addFood:draft.replace')}
        initialQuery={editor?.item.food.name.split(',')[0]}
        confirmLabel={t('addFood:draft.useFood')}
        onPick={(serving) => saveEditedItem({ ...serving, aiConfidence: undefined })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  addRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.control },
  addText: { flexShrink: 1 },
});
