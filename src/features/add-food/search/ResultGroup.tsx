import type { Food, FoodServing } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup } from '@/components';

import { AddableFoodRow, type ServingActions } from '../components/AddableFoodRow';

/** Few enough to render with each keystroke, and to leave the next group within reach. */
const COLLAPSED_ROW_COUNT = 6;

export interface SearchResult extends FoodServing {
  synonym?: string;
}

interface ResultGroupProps {
  title: string;
  /** The group collapses again when it changes. */
  query: string;
  servings: readonly SearchResult[];
  actions: ServingActions;
  collapsedRowCount?: number;
  describeOrigin?: (food: Food) => string | undefined;
}

export function ResultGroup({
  title,
  query,
  servings,
  actions,
  collapsedRowCount = COLLAPSED_ROW_COUNT,
  describeOrigin,
}: ResultGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const [expandedQuery, setExpandedQuery] = useState<string>();
  if (servings.length === 0) return null;
  const visibleServings = expandedQuery === query ? servings : servings.slice(0, collapsedRowCount);
  return (
    <ListGroup title={title}>
      {visibleServings.map(({ synonym, ...serving }) => (
        <AddableFoodRow
          key={serving.food.id}
          serving={serving}
          synonym={synonym}
          actions={actions}
          origin={describeOrigin?.(serving.food)}
        />
      ))}
      {visibleServings.length < servings.length && (
        <Button
          variant="plain"
          label={t('actions.showMore')}
          onPress={() => setExpandedQuery(query)}
        />
      )}
    </ListGroup>
  );
}
