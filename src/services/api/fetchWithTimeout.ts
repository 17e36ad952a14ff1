import { TransportError } from './apiFailure';

const PAYLOAD_TOO_LARGE_STATUS = 413;

interface JsonResponse {
  ok: boolean;
  json: () => Promise<unknown>;
}

/** `timeoutMs` covers the response body too, which can stall after the headers have arrived. */
export async function fetchWithTimeout(
  url: string,
  init: RequestInit | undefined,
  timeoutMs: number,
): Promise<JsonResponse> {
  const controller = new AbortController();
  let isTimedOut = false;
  const timer = setTimeout(() => {
    isTimedOut = true;
    controller.abort();
  }, timeoutMs);
  init?.signal?.addEventListener('abort', () => controller.abort());

  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const body = await response.text();
    return { ok: response.ok, json: async () => parseBody(response.status, body) };
  } catch (error) {
    throw new TransportError(
      isTimedOut ? { kind: 'retryable', reason: 'timeout' } : { kind: 'offline' },
      error,
    );
  } finally {
    clearTimeout(timer);
  }
}

function parseBody(status: number, body: string): unknown {
  if (status === PAYLOAD_TOO_LARGE_STATUS) {
    throw new TransportError({ kind: 'final', code: 'PAYLOAD_TOO_LARGE' });
  }
  return JSON.parse(body);
}
