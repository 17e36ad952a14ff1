/** Reporting, blocking and the refusals of any post. */
export const safety = {
  report: {
    actions: {
      recipe: 'Report recipe',
      comment: 'Report comment',
      message: 'Report message',
      person: 'Report {{name}}',
    },
    subtitle: 'We won’t tell {{name}} who reported.',
    reasonLabel: 'Reason',
    note: 'Anything to add? (optional)',
    messageDisclosure: 'A moderator will see this message, and not the rest of your chat.',
    send: 'Send report',
    sent: 'Thank you. A moderator will take a look.',
  },
  reasons: {
    spam: 'Spam or advertising',
    harassment: 'Harassment or shaming',
    unsafe_advice: 'Unsafe diet or health advice',
    inappropriate: 'Sexual, violent or hateful',
    copied: 'Copied or impersonating',
    other: 'Something else',
  },
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      'You won’t see each other’s recipes or comments, and neither of you can send the other a message. We won’t tell them.',
    subscriptionNote: 'Blocking doesn’t cancel a coaching plan.',
    confirm: 'Block',
    done: '{{name}} is blocked',
    undoAction: 'Unblock {{name}}',
    undone: '{{name}} is unblocked',
  },
  suspension: {
    title: 'Your account is suspended',
    message: 'You can read, but not post, like or message. Your diary works as before.',
  },
  blockedWord: 'We can’t post “{{word}}”. Please word it another way.',
} as const;
