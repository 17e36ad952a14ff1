import { getDefaultSlot, type MealSlot } from '@sorrel/domain';
import { type FunctionComponent, type ReactElement, useState } from 'react';

import { Badge, Row, Sheet } from '@/components';
import type { AddFoodTabId, AddFoodTabProps } from '@/components/food';
import { formatRelativeDate } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';
import { useCurrentDate } from '@/store';

import { SlotTitle } from './components/SlotTitle';
import { TabRow } from './components/TabRow';
import { DraftFooter } from './draft/DraftFooter';
import { useMealDraft } from './draft/useMealDraft';
import { useStoredDraft } from './draft/useStoredDraft';
import { OWN_TABS, type TabComponents } from './tabs';

interface AddFoodSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Defaults to the slot of the time of day. */
  initialSlot?: MealSlot;
  initialTab?: AddFoodTabId;
  RecipesTab?: FunctionComponent<AddFoodTabProps>;
}

/**
 * Holds one draft for its lifetime, so each opening needs a new `key`. The draft is outside the
 * sheet's content, which unmounts while another screen covers it.
 */
export function AddFoodSheet({
  isOpen,
  onClose,
  initialSlot,
  initialTab = 'search',
  RecipesTab,
}: AddFoodSheetProps): ReactElement {
  const { clock } = useServices();
  const currentDate = useCurrentDate();
  const [slot, setSlot] = useState(() => initialSlot ?? getDefaultSlot(clock.now()));
  const [tabId, setTabId] = useState(initialTab);
  const draft = useMealDraft(slot, onClose);
  useStoredDraft(draft, isOpen, (storedSlot) => setSlot(initialSlot ?? storedSlot));
  const hasItems = draft.items.length > 0;
  const tabComponents: TabComponents = { ...OWN_TABS, ...(RecipesTab && { recipes: RecipesTab }) };
  const Tab = tabComponents[tabId];

  return (
    <Sheet
      isFullHeight
      isOpen={isOpen}
      onClose={onClose}
      hasUnsavedChanges={hasItems}
      title={
        <Row wrap gap="none" justify="space-between">
          <SlotTitle slot={slot} onChange={setSlot} />
          {draft.date !== currentDate && (
            <Badge tone="accent" label={formatRelativeDate(draft.date, currentDate)} />
          )}
        </Row>
      }
      footer={hasItems && <DraftFooter draft={draft} />}
    >
      <TabRow tabComponents={tabComponents} selectedId={tabId} onSelect={setTabId} />
      {Tab && <Tab draft={draft} onSelectTab={setTabId} onClose={onClose} />}
    </Sheet>
  );
}
