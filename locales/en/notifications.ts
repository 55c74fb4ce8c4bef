export const notifications = {
  title: 'Notifications',
  bellUnread: 'Notifications, {{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  dismiss: 'Dismiss notification',
  emptyTitle: 'No notifications yet',
  emptyPatient: 'Offers, appointment updates and messages from centres will appear here.',
  emptyStaff: 'New requests, appointments, messages and reviews will appear here.',
} as const;
