import { type CaseDecision, PROFILE_RECORD_ID, type Recipe } from '@sorrel/domain';
import sharp from 'sharp';

import { createSampleProfile, toSeedEnvelope } from '../../../dev/seed/sampleMember';
import { createTestBackend, type TestBackend, type TestUser } from '../../support/backend';
import { createPublishableRecipe, publishTestRecipe } from '../../support/community';
import { createOnboardedMember } from '../../support/onboardedMember';

interface CommunityFixture {
  backend: TestBackend;
  author: TestUser;
  reader: TestUser;
  recipe: Recipe;
  recipeId: string;
}

/** Creates a backend whose feed holds only "Chickpeas" by Noor. */
export async function createCommunityFixture(): Promise<CommunityFixture> {
  const backend = createTestBackend();
  const [author, reader] = await Promise.all([
    createOnboardedMember(backend, { profile: { displayName: 'Noor' } }),
    backend.createTestUser(),
  ]);
  const recipe = createPublishableRecipe({ title: 'Chickpeas' });
  return { backend, author, reader, recipe, recipeId: await publishTestRecipe(author, recipe) };
}

export function pushDisplayName({ services }: TestBackend, { api }: TestUser, displayName: string) {
  services.clock.advanceBy(1);
  const data = createSampleProfile('2027-01-01', { displayName });
  const record = { type: 'profile', id: PROFILE_RECORD_ID, data } as const;
  return api.sync.push({ records: [toSeedEnvelope(record, services.clock.now())] });
}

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
