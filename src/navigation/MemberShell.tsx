import { type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { AddFoodSheet } from '@/features/add-food/AddFoodSheet';
import { usePhotoQueue } from '@/features/add-food/photo/pending/usePhotoQueue';
import { usePhotoFileCleanup } from '@/features/add-food/photo/usePhotoFileCleanup';
import { useChatCacheCleanup } from '@/features/coaching/hooks/useChatCacheCleanup';
import { useEntitlementSync } from '@/features/coaching/hooks/useEntitlements';
import { useOutboxDelivery } from '@/features/coaching/hooks/useOutboxDelivery';
import { usePushRefresh } from '@/features/notices/hooks/usePushRefresh';
import { usePushRegistration } from '@/features/notices/hooks/usePushRegistration';
import { BadgeCelebration } from '@/features/progress/components/BadgeCelebration';
import { RecipesTab } from '@/features/recipes/components/RecipesTab';
import { useReminderScheduling } from '@/features/reminders/hooks/useReminderScheduling';
import { useStepPull } from '@/features/steps/hooks/useStepPull';
import { useCatalogDownload } from '@/store/catalog';

import { type AddFoodRequest, OpenAddFoodContext } from './addFoodRequest';
import { NotificationTapHandler } from './NotificationTapHandler';

/** A component of its own, so that what these hooks subscribe to does not render the tabs. */
function MemberTasks(): null {
  useCatalogDownload();
  useChatCacheCleanup();
  useEntitlementSync();
  useOutboxDelivery();
  usePhotoFileCleanup();
  usePhotoQueue();
  usePushRefresh();
  usePushRegistration();
  useReminderScheduling();
  useStepPull();
  return null;
}

/** Wraps the tabs, and stays mounted for as long as a member with a profile is signed in. */
export function MemberShell({ children }: { children: ReactNode }): ReactElement {
  const [addFood, setAddFood] = useState<AddFoodRequest & { key: number; isOpen: boolean }>();
  const openAddFood = useCallback((request: AddFoodRequest) => {
    setAddFood((previous) => ({ ...request, key: (previous?.key ?? 0) + 1, isOpen: true }));
  }, []);
  return (
    <OpenAddFoodContext value={openAddFood}>
      {children}
      {addFood && (
        <AddFoodSheet
          key={addFood.key}
          isOpen={addFood.isOpen}
          onClose={() => setAddFood({ ...addFood, isOpen: false })}
          initialSlot={addFood.slot}
          initialTab={addFood.tab}
          RecipesTab={RecipesTab}
        />
      )}
      <MemberTasks />
      <BadgeCelebration />
      <NotificationTapHandler />
    </OpenAddFoodContext>
  );
}
