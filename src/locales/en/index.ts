export { common } from './common';
export { reminders } from './reminders';
