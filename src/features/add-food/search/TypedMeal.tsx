import { QUICK_ADD_KCAL_LIMITS, TYPED_MACRO_LIMITS } from '@sorrel/domain';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, IconTile, ListRow } from '@/components';
import { FoodPickerSheet } from '@/components/food';
import { formatGrams, formatKcal, formatNumber } from '@/locales/format';
import { sizes } from '@/theme';

import { DraftItemList } from '../draft/DraftItemList';
import type { TypedMealDraft } from '../draft/useMealDraft';
import type { Interpretation, UnresolvedItem } from './interpretText';

interface TypedMealProps {
  interpretation: Interpretation;
  draft: TypedMealDraft;
}

/** The foods read from the text, and the words that could not be read. */
export function TypedMeal({ interpretation, draft }: TypedMealProps): ReactElement | null {
  const { t } = useTranslation('addFood');
  const [pickerItem, setPickerItem] = useState<UnresolvedItem | null>(null);
  /** The id of the draft item that the member chose for each unresolved text. */
  const [pickedIds, setPickedIds] = useState<ReadonlyMap<string, string>>(new Map());
  const openItems = interpretation.unresolvedItems.filter(({ text }) =>
    draft.addedItems.every(({ id }) => id !== pickedIds.get(text)),
  );
  const items = draft.typedItems;

  if (interpretation.isQuickAddOutOfRange) {
    const message = t('search.quickAddOutOfRange', {
      min: formatNumber(QUICK_ADD_KCAL_LIMITS.min),
      max: formatKcal(QUICK_ADD_KCAL_LIMITS.max),
      maxMacro: formatGrams(TYPED_MACRO_LIMITS.max),
    });
    return <Banner tone="warning" message={message} />;
  }
  if (items.length + openItems.length === 0) return null;
  return (
    <>
      <DraftItemList title={t('search.understood')} items={items} draft={draft}>
        {openItems.map((item, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon={CircleQuestionMark} tone="warning" size={sizes.tile} />}
            title={item.text}
            subtitle={t(`search.problems.${item.problem}`)}
            onPress={() => setPickerItem(item)}
          />
        ))}
      </DraftItemList>
      <FoodPickerSheet
        isOpen={pickerItem !== null}
        onClose={() => setPickerItem(null)}
        title={t('search.findFood')}
        initialQuery={pickerItem?.query}
        confirmLabel={t('draft.add')}
        onPick={(serving) => {
          const id = draft.addItem(serving);
          if (pickerItem) setPickedIds(new Map(pickedIds).set(pickerItem.text, id));
        }}
      />
    </>
  );
}
