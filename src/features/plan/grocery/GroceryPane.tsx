import type { MealPlan } from '@sorrel/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, EmptyState, ScreenBody, SkeletonList } from '@/components';

import { UnsuitableMealsBanner } from '../components/UnsuitableMealsBanner';
import { BasketProgress } from './BasketProgress';
import { GroceryItemSheet } from './GroceryItemSheet';
import { GroceryList } from './GroceryList';
import { type GroceryRecord, useGroceryList, useIsListOutdated } from './useGroceryList';

interface GroceryPaneProps {
  plan: MealPlan;
  onGenerate: () => void;
  onOpenMeals: () => void;
}

export function GroceryPane({ plan, onGenerate, onOpenMeals }: GroceryPaneProps): ReactElement {
  const { t } = useTranslation('grocery');
  const { records, isLoading, regenerateItems } = useGroceryList(plan);
  const [editor, setEditor] = useState<{ recordId?: string }>();
  const editItem = useCallback(({ id }: GroceryRecord) => setEditor({ recordId: id }), []);
  const isOutdated = useIsListOutdated(plan);
  const hasMeals = plan.meals.length > 0;

  function generateList(): Promise<boolean> {
    onGenerate();
    return regenerateItems();
  }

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
                  ? { label: t('generate'), onPress: generateList }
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
                    action={{ label: t('update'), onPress: generateList }}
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
        plan={plan}
        record={records.find(({ id }) => id === editor?.recordId)}
      />
    </>
  );
}
