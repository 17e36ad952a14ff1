export const moderation = {
  title: 'Moderation',
  today: {
    applications_one: '{{count}} coach application',
    applications_other: '{{count}} coach applications',
    nothingWaiting: 'Nothing is waiting',
  },
  panes: { coaches: 'Coaches' },
  coaches: {
    statuses: {
      pending: 'Applications',
      approved: 'Active',
      suspended: 'Suspended',
      declined: 'Declined',
    },
    since: {
      pending: 'Applied {{date}}',
      approved: 'Approved {{date}}',
      suspended: 'Suspended {{date}}',
      declined: 'Declined {{date}}',
    },
    search: 'Search by start of name',
    noApplications: 'No applications are waiting',
    noCoaches: 'Nobody here',
    noMatch: 'No name starts like that',
    approve: 'Approve',
    reinstate: 'Reinstate',
    decline: 'Decline',
    suspend: 'Suspend',
    confirm: { declined: 'Decline application', suspended: 'Suspend coach' },
    reason: 'Reason',
    reasonHint: {
      declined: 'They’ll read this, and can apply again.',
      suspended: 'They’ll read this. Their listing and chats close, and their clients are told.',
    },
    reasonError: 'Use {{min}} to {{max}} characters',
    done: {
      approved: '{{name}} is approved',
      declined: '{{name}}’s application is declined',
      suspended: '{{name}} is suspended',
    },
  },
} as const;
