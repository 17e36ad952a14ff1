import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl } from '@/components';

import { CoachReviewPane } from '../components/CoachReviewPane';
import { DecisionLogPane } from '../components/DecisionLogPane';
import { ReportQueuePane } from '../components/ReportQueuePane';
import { SuspensionsPane } from '../components/SuspensionsPane';

const PANES = [
  { id: 'reports', Content: ReportQueuePane },
  { id: 'coaches', Content: CoachReviewPane },
  { id: 'suspensions', Content: SuspensionsPane },
  { id: 'log', Content: DecisionLogPane },
] as const;

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const [paneId, setPaneId] = useState<(typeof PANES)[number]['id']>(PANES[0].id);
  const pane = PANES.find(({ id }) => id === paneId) ?? PANES[0];
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      toolbar={
        <SegmentedControl
          options={PANES.map(({ id }) => ({ value: id, label: t(`panes.${id}`) }))}
          value={paneId}
          onChange={setPaneId}
        />
      }
    >
      <pane.Content />
    </Screen>
  );
}
