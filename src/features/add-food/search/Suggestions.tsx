import type { FoodServing } from '@sorrel/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Chip,
  Column,
  FoodTile,
  ListGroup,
  Row,
  SkeletonList,
  Text,
} from '@/components';
import type { MealDraft } from '@/components/food';
import { useCurrentDate } from '@/store';
import type { MemberFoods } from '@/store/foods';

import type { ServingActions } from '../components/AddableFoodRow';
import { OneTapRow } from './OneTapRow';
import { selectSuggestions } from './selectSuggestions';

const EXAMPLES = ['meal', 'calories', 'weight'] as const;
/** Favourites have no limit, and these rows render each time that the search text is cleared. */
const COLLAPSED_ROW_COUNT = 10;

interface SuggestionsProps {
  memberFoods: MemberFoods;
  draft: MealDraft;
  actions: ServingActions;
  onTryExample?: (text: string) => void;
}

function TypingTip({ onTryExample }: { onTryExample: (text: string) => void }): ReactElement {
  const { t } = useTranslation('addFood');
  return (
    <Card tone="primary">
      <Row gap="md">
        <FoodTile illustration="cooking" />
        <Column flex={1} gap="none">
          <Text variant="rowTitle">{t('search.tipTitle')}</Text>
          <Text variant="supporting">{t('search.tipMessage')}</Text>
        </Column>
      </Row>
      <Row wrap>
        {EXAMPLES.map((example) => t(`search.examples.${example}`)).map((text) => (
          <Chip key={text} label={text} onPress={() => onTryExample(text)} />
        ))}
      </Row>
    </Card>
  );
}

function ServingGroup({
  title,
  servings,
  ...rowProps
}: Pick<SuggestionsProps, 'draft' | 'actions'> & {
  title: string;
  servings: readonly FoodServing[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (servings.length === 0) return null;
  const visibleServings = isExpanded ? servings : servings.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <ListGroup title={title}>
      {visibleServings.map((serving) => (
        <OneTapRow key={serving.food.id} servings={[serving]} {...rowProps} />
      ))}
      {visibleServings.length < servings.length && (
        <Button variant="plain" label={t('actions.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </ListGroup>
  );
}

/** What the member can log without typing. */
export function Suggestions({
  memberFoods,
  draft,
  actions,
  onTryExample,
}: SuggestionsProps): ReactElement {
  const { t } = useTranslation('addFood');
  const currentDate = useCurrentDate();
  const { slot } = draft;
  const { usualChoices, recentServings } = useMemo(
    () => selectSuggestions(memberFoods, slot, currentDate),
    [memberFoods, slot, currentDate],
  );
  if (memberFoods.isLoading) return <SkeletonList />;

  const rowProps = { draft, actions };
  const isNewSlot = usualChoices.length === 0;

  return (
    <>
      {isNewSlot && draft.items.length === 0 && onTryExample && (
        <TypingTip onTryExample={onTryExample} />
      )}
      {!isNewSlot && (
        <ListGroup title={t(`usual.titles.${slot}`)}>
          {usualChoices.map(({ key, ...choice }) => (
            <OneTapRow key={key} {...choice} {...rowProps} />
          ))}
        </ListGroup>
      )}
      <ServingGroup title={t('favorites')} servings={memberFoods.favorites} {...rowProps} />
      <ServingGroup title={t('usual.recent')} servings={recentServings} {...rowProps} />
    </>
  );
}
