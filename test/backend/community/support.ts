import type { CaseDecision } from '@sorrel/domain';
import sharp from 'sharp';

import type { TestUser } from '../../support/backend';

export const EXIF_MARKER = 'home-address';

/** Returns a JPEG as base64, with `EXIF_MARKER` in its metadata. */
export async function createTestPhoto(background = 'tomato'): Promise<string> {
  const jpeg = await sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .withExif({ IFD0: { ImageDescription: EXIF_MARKER } })
    .jpeg()
    .toBuffer();
  return jpeg.toString('base64');
}

/** Decides the case that has waited longest. */
export async function decideFirstCase(moderator: TestUser, decision: CaseDecision): Promise<void> {
  const [reportCase] = (await moderator.api.moderation.listCases({})).items;
  if (!reportCase) throw new Error('the moderator queue is empty');
  const { id: caseId, versions } = reportCase;
  await moderator.api.moderation.decide({ caseId, versionCount: versions.length, decision });
}
