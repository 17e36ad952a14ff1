import { FakeMealPhotoAnalyzer } from '../../dev/functions/services/FakeMealPhotoAnalyzer';

/** The record of a member who has already allowed photo estimates. */
export const PHOTO_CONSENT_RECORD = {
  type: 'photoConsent',
  id: 'photoConsent',
  data: { recipient: new FakeMealPhotoAnalyzer().recipient },
} as const;
