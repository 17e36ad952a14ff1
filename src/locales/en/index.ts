export { auth } from './auth';
export { common } from './common';
export { legal } from './legal';
export { portion } from './portion';
export { reminders } from './reminders';
export { today } from './today';
