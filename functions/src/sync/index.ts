export { type ActivitySummary, parseActivitySummary } from './activitySummary';
export { listRecordPage, readMemberProfile, readMemberRecords } from './readRecords';
