import type { NoticeContent, ReportReason } from '@sorrel/domain';

import type { ServerContext } from '../context';
import { notifyMembers } from '../notices/notifyMembers';
import { type CaseDocument, getCaseId } from './caseDocument';

const RULE_BY_REASON: Record<ReportReason, string> = {
  spam: 'spam and advertising',
  harassment: 'being kind to others',
  unsafe_advice: 'unsafe diet or health advice',
  inappropriate: 'inappropriate content',
  copied: 'sharing only your own work',
  other: 'what belongs in the community',
};

/** The notice id includes `openedAt`, so each opening of a case sends each `event` once. */
function notifySubject(
  context: ServerContext,
  { target, subjectId, openedAt }: CaseDocument,
  event: string,
  { title, body }: Pick<NoticeContent, 'title' | 'body'>,
): Promise<void> {
  return notifyMembers(context, [subjectId], {
    id: `${event}-${getCaseId(target)}-${openedAt}`,
    content: {
      category: 'community',
      title,
      body,
      target:
        target.type === 'recipe'
          ? { screen: 'CommunityRecipe', params: { recipeId: target.id } }
          : undefined,
    },
  });
}

export function notifyOfReview(context: ServerContext, reportCase: CaseDocument): Promise<void> {
  return notifySubject(context, reportCase, 'review', {
    title: 'Your recipe is under review',
    body: 'Some members reported it. Only you can see it until a moderator has had a look.',
  });
}

export function notifyOfRestoration(
  context: ServerContext,
  reportCase: CaseDocument,
): Promise<void> {
  return notifySubject(context, reportCase, 'restoration', {
    title: 'Your recipe has been reviewed',
    body: 'A moderator found nothing wrong with it. Thanks for your patience.',
  });
}

export function notifyOfRemoval(
  context: ServerContext,
  reportCase: CaseDocument,
  reason: ReportReason,
): Promise<void> {
  return notifySubject(context, reportCase, 'removal', {
    title: `A moderator removed your ${reportCase.target.type}`,
    body: `It didn’t follow our guideline on ${RULE_BY_REASON[reason]}.`,
  });
}

export function notifyOfSuspension(
  context: ServerContext,
  uid: string,
  reason: ReportReason,
  suspendedAt: number,
): Promise<void> {
  return notifyMembers(context, [uid], {
    id: `suspension-${suspendedAt}`,
    content: {
      category: 'account',
      title: 'Your account is suspended',
      body: `This is about our guideline on ${RULE_BY_REASON[reason]}. Your diary still works, but you can’t post or message. Contact support from Settings to appeal.`,
    },
  });
}

export function notifyOfReinstatement(
  context: ServerContext,
  uid: string,
  suspendedAt: number,
): Promise<void> {
  return notifyMembers(context, [uid], {
    id: `reinstatement-${suspendedAt}`,
    content: {
      category: 'account',
      title: 'Your account is active again',
      body: 'You can post, comment and message as before. Welcome back.',
    },
  });
}
