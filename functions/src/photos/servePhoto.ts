import { photoSizeSchema } from '@sorrel/domain';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { readPhoto } from './photoStore';

const pathSegmentsSchema = z.tuple([z.literal(''), z.uuid(), photoSizeSchema]);

/** A photo never changes. The lifetime is one day so that a deleted one also leaves caches. */
const CACHE_CONTROL = 'public, max-age=86400, immutable';

/** Serves `GET /<photoId>/<size>`. Only signed-in members are given a photo's id. */
export async function servePhoto(
  { firestore }: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const segments = pathSegmentsSchema.safeParse(request.path.split('/')).data;
  const photo = segments && (await readPhoto(firestore, segments[1], segments[2]));
  if (!photo) {
    response.sendStatus(404);
    return;
  }
  response.set('Cache-Control', CACHE_CONTROL).type('jpeg').send(photo);
}
