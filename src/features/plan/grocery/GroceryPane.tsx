import { calculateAdditionalAmount, type MealPlan } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Column,
  EmptyState,
  IconButton,
  ProgressBar,
  Row,
  ScreenBody,
  SkeletonList,
  Text,
} from '@/components';
import { spacing } from '@/theme';

import { UnsuitableMealsBanner } from '../components/UnsuitableMealsBanner';
import { GroceryItemSheet } from './GroceryItemSheet';
import { GroceryList } from './GroceryList';
import { isPantryItem } from './groceryRows';
import { type GroceryRecord, useGroceryList, useIsListOutdated } from './useGroceryList';

function BasketProgress({
  records,
  onAdd,
}: {
  records: readonly GroceryRecord[];
  onAdd: () => void;
}): ReactElement {
  const { t } = useTranslation('grocery');
  const items = records.map(({ data }) => data).filter((item) => !isPantryItem(item));
  const checkedCount = items.filter(
    (item) => item.isChecked && !calculateAdditionalAmount(item),
  ).length;
  const label =
    checkedCount === items.length
      ? t('complete')
      : t('progress', { checkedCount, itemCount: items.length });
  return (
    <Row gap="md" style={styles.progress}>
      <View style={styles.bar}>
        <ProgressBar
          progress={items.length === 0 ? 1 : checkedCount / items.length}
          label={label}
        />
      </View>
      <Text variant="supporting" isTabular aria-hidden style={styles.label}>
        {label}
      </Text>
      <IconButton variant="tinted" icon={Plus} label={t('add')} onPress={onAdd} />
    </Row>
  );
}

interface GroceryPaneProps {
  plan: MealPlan;
  onOpenMeals: () => void;
}

export function GroceryPane({ plan, onOpenMeals }: GroceryPaneProps): ReactElement {
  const { t } = useTranslation('grocery');
  const { records, isLoading, regenerateItems } = useGroceryList(plan);
  const [editor, setEditor] = useState<{ recordId?: string }>();
  const editItem = useCallback(({ id }: GroceryRecord) => setEditor({ recordId: id }), []);
  const isOutdated = useIsListOutdated(plan);
  const hasMeals = plan.meals.length > 0;

  return (
    <>
      {records.length === 0 ? (
        <ScreenBody>
          {isLoading ? (
            <SkeletonList />
          ) : (
            <EmptyState
              icon={ShoppingBasket}
              title={t('empty.title')}
              message={t(hasMeals ? 'empty.withPlan' : 'empty.withoutPlan')}
              action={
                hasMeals
                  ? { label: t('generate'), onPress: regenerateItems }
                  : { label: t('empty.openMeals'), onPress: onOpenMeals }
              }
              secondaryAction={{ label: t('add'), onPress: () => setEditor({}) }}
            />
          )}
        </ScreenBody>
      ) : (
        <>
          <BasketProgress records={records} onAdd={() => setEditor({})} />
          <GroceryList
            records={records}
            header={
              <Column gap="sm">
                <UnsuitableMealsBanner plan={plan} onOpenMeals={onOpenMeals} />
                {isOutdated && (
                  <Banner
                    tone="primary"
                    icon={RefreshCw}
                    message={t('outdated')}
                    action={{ label: t('update'), onPress: regenerateItems }}
                  />
                )}
              </Column>
            }
            onEdit={editItem}
          />
        </>
      )}
      <GroceryItemSheet
        isOpen={editor !== undefined}
        onClose={() => setEditor(undefined)}
        weekStart={plan.date}
        record={records.find(({ id }) => id === editor?.recordId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  bar: { flex: 1, minWidth: spacing.xxxl },
  label: { flexShrink: 1 },
});
