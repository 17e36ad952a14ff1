import BookUser from 'lucide-react-native/icons/book-user';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import type { MealDraft } from '@/components/food';
import type { MemberFoods } from '@/store/foods';

import type { ServingActions } from '../components/AddableFoodRow';
import { CustomFoodListSheet } from '../custom-foods/CustomFoodListSheet';
import { QuickAddSheet } from './QuickAddSheet';

interface MoreActionsProps {
  memberFoods: MemberFoods;
  draft: MealDraft;
  actions: ServingActions;
  onCreateFood: () => void;
}

export function MoreActions({
  memberFoods,
  draft,
  actions,
  onCreateFood,
}: MoreActionsProps): ReactElement {
  const { t } = useTranslation('addFood');
  const [openSheet, setOpenSheet] = useState<'quickAdd' | 'customFoods' | null>(null);
  const customFoodCount = memberFoods.customFoods.length;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListGroup title={t('more')}>
        <ListRow
          icon={Zap}
          title={t('quickAdd.title')}
          subtitle={t('quickAdd.description')}
          onPress={() => setOpenSheet('quickAdd')}
        />
        <ListRow
          icon={PencilLine}
          title={t('custom.create')}
          subtitle={t('custom.createDescription')}
          onPress={onCreateFood}
        />
        {customFoodCount > 0 && (
          <ListRow
            icon={BookUser}
            title={t('custom.listTitle')}
            subtitle={t('custom.listCount', { count: customFoodCount })}
            onPress={() => setOpenSheet('customFoods')}
          />
        )}
      </ListGroup>
      <QuickAddSheet isOpen={openSheet === 'quickAdd'} onClose={closeSheet} draft={draft} />
      <CustomFoodListSheet
        isOpen={openSheet === 'customFoods'}
        onClose={closeSheet}
        memberFoods={memberFoods}
        onSelect={actions.onOpen}
      />
    </>
  );
}
