import { ApiError } from './ApiError';

/**
 * The Firestore SDK retries for minutes during an outage, which would keep every request open.
 * `operation` is not cancelled and can still succeed, as it can after any lost response.
 */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(
        new ApiError('SERVICE_UNAVAILABLE', 'server_timeout', `no result after ${timeoutMs} ms`),
      );
    }, timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
