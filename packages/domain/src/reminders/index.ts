export * from './reminders';
export * from './reminderSchedule';
