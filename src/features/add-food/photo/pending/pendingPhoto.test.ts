import { getPhotoStage, toPhotoProblem } from './pendingPhoto';

const CONDITIONS = { isOnline: true, isConfigured: true, hasConsent: true };

test.each([
  ['analyzing', {}],
  ['offline', { isOnline: false, hasConsent: false }],
  ['consent_required', { hasConsent: false }],
  ['not_configured', { isConfigured: false, hasConsent: false }],
])('a queued photo is at stage %s under %j', (expectedStage, changes) => {
  expect(getPhotoStage({ status: 'queued' }, { ...CONDITIONS, ...changes })).toBe(expectedStage);
});

test('an estimate can be reviewed offline', () => {
  expect(getPhotoStage({ status: 'ready' }, { ...CONDITIONS, isOnline: false })).toBe('ready');
});

test.each([
  ['offline', { kind: 'offline' }],
  ['timeout', { kind: 'retryable', reason: 'timeout' }],
  ['daily_limit', { kind: 'retryable', reason: 'daily_limit' }],
  ['photo_too_large', { kind: 'final', code: 'PAYLOAD_TOO_LARGE' }],
  ['unavailable', { kind: 'retryable', reason: 'rate_limited' }],
] as const)('the problem is %s for failure %j', (expectedProblem, failure) => {
  expect(toPhotoProblem(failure)).toBe(expectedProblem);
});
