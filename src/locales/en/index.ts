export { auth } from './auth';
export { common } from './common';
export { legal } from './legal';
export { reminders } from './reminders';
