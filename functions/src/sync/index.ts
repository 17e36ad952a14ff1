export { type ActivitySummary, parseActivitySummary } from './activitySummary';
export { readMemberProfile, readMemberRecords } from './readRecords';
