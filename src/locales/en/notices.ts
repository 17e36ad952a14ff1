export const notices = {
  title: 'Notifications',
  rowSubtitle: 'Class changes, coaching and community news',
  unread: 'New',
  unreadCount_one: '{{count}} new notification',
  unreadCount_other: '{{count}} new notifications',
  empty: {
    title: 'You’re all caught up',
    message: 'News about your classes, coaches and recipes will appear here.',
  },
} as const;
