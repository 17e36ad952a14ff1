import type { MealPlan } from '@sorrel/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { IconButton, useToast } from '@/components';
import { formatWeekRange } from '@/components/plan';
import { useUnitSystem } from '@/components/recipes';

import { formatGroceryText } from './formatGroceries';
import { useGroceryList } from './useGroceryList';

export function GroceryActions({ plan }: { plan: MealPlan }): ReactElement | null {
  const { t } = useTranslation('grocery');
  const showToast = useToast();
  const unitSystem = useUnitSystem();
  const { records, regenerateItems } = useGroceryList(plan);
  if (records.length === 0) return null;

  async function regenerateList(): Promise<void> {
    if (!(await regenerateItems())) showToast({ message: t('upToDate') });
  }

  async function shareList(): Promise<void> {
    const title = t('shareTitle', { range: formatWeekRange(plan.date) });
    try {
      await Share.share({ title, message: formatGroceryText(title, records, unitSystem) });
    } catch {
      showToast({ message: t('shareFailed') });
    }
  }

  return (
    <>
      <IconButton icon={RefreshCw} label={t('regenerate')} onPress={regenerateList} />
      <IconButton icon={ShareIcon} label={t('share')} onPress={shareList} />
    </>
  );
}
