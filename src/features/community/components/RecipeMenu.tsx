import type { PublishedRecipe } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { SafetyMenu } from '@/components/safety';

import { useAuthorActions } from '../hooks/useAuthorActions';

interface RecipeMenuProps {
  /** The menu is open while this is defined. */
  published: PublishedRecipe | undefined;
  onClose: () => void;
  /** Called when an action makes the recipe unavailable to the member. */
  onUnavailable?: () => void;
}

export function RecipeMenu({ published, onClose, onUnavailable }: RecipeMenuProps): ReactElement {
  const authorActions = useAuthorActions(published, onUnavailable);
  return (
    <SafetyMenu
      isOpen={published !== undefined}
      onClose={onClose}
      title={published?.recipe.title ?? ''}
      person={published?.author}
      post={published && { type: 'recipe', id: published.id }}
      actions={authorActions}
      onBlocked={onUnavailable}
    />
  );
}
