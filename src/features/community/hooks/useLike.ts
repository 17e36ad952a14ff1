import type { PublishedRecipe } from '@sorrel/domain';
import { useRef, useState } from 'react';

import { formatFailure, playSelectionHaptic, useToast } from '@/components';

import { applyLike, useSetLikeMutation } from '../communityApi';

interface Like extends Pick<PublishedRecipe, 'isLiked' | 'likeCount'> {
  toggleLike: () => Promise<void>;
}

/** Shows a tap at once. Requests go one at a time, so the server ends with the last tap. */
export function useLike(published: PublishedRecipe): Like {
  const showToast = useToast();
  const [setLike] = useSetLikeMutation();
  const [pendingIsLiked, setPendingIsLiked] = useState<boolean>();
  const pendingIsLikedRef = useRef<boolean>(undefined);
  const { isLiked, likeCount } = applyLike(published, pendingIsLiked ?? published.isLiked);

  function setPending(value: boolean | undefined): void {
    pendingIsLikedRef.current = value;
    setPendingIsLiked(value);
  }

  async function sendLike(value: boolean): Promise<void> {
    const { error } = await setLike({ recipeId: published.id, isLiked: value });
    if (error) showToast({ message: formatFailure(error) });
    else if (pendingIsLikedRef.current === !value) await sendLike(!value);
  }

  async function toggleLike(): Promise<void> {
    const isSending = pendingIsLikedRef.current !== undefined;
    const value = !(pendingIsLikedRef.current ?? published.isLiked);
    playSelectionHaptic();
    setPending(value);
    if (isSending) return;
    await sendLike(value);
    setPending(undefined);
  }

  return { isLiked, likeCount, toggleLike };
}
