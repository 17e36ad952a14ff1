import { onRequest } from 'firebase-functions/https';
import path from 'node:path';

/** Relative to the emulator's working directory, `dev/functions`. */
const STREAM_DIRECTORY = path.resolve('../classStream');

/** Serves the short HLS stream that the demo classes play. */
export const classStream = onRequest({ cors: true }, (request, response) => {
  response.sendFile(request.path, { root: STREAM_DIRECTORY });
});
