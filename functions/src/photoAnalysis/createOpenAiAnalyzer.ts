import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';

import { AnalyzerError, type MealPhoto, type MealPhotoAnalyzer } from './MealPhotoAnalyzer';
import { parseReply } from './parseReply';
import { createPrompt, REPLY_JSON_SCHEMA } from './prompt';

const DEFAULT_TIMEOUT_MS = 60_000;
const MAX_REPLY_TOKENS = 2048;

export interface OpenAiAnalyzerOptions {
  baseUrl: string;
  model: string;
  /** A self-hosted server often has none. */
  apiKey?: string;
  recipient: string;
  /** Covers the request, one retry and the response body. */
  timeoutMs?: number;
}

/** Gemini refuses any field that it does not know, so this has only those that all servers accept. */
function createRequest(
  model: string,
  { jpeg, cuisines }: MealPhoto,
): ChatCompletionCreateParamsNonStreaming {
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return {
    model,
    max_tokens: MAX_REPLY_TOKENS,
    messages: [
      {
        role: 'user',
        content: [
          { type: 'text', text: createPrompt(cuisines) },
          { type: 'image_url', image_url: { url } },
        ],
      },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'meal_analysis', strict: true, schema: REPLY_JSON_SCHEMA },
    },
  };
}

export function createOpenAiAnalyzer({
  baseUrl,
  model,
  apiKey,
  recipient,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: OpenAiAnalyzerOptions): MealPhotoAnalyzer {
  return {
    recipient,

    async analyzePhoto(photo) {
      // Loaded on demand, so that the other functions start without it.
      const { OpenAI, APIError } = await import('openai');
      // The client requires a key; a server without authentication ignores it.
      const client = new OpenAI({ baseURL: baseUrl, apiKey: apiKey ?? 'none', maxRetries: 1 });
      // The client's own timeout restarts with each retry and ends at the response headers.
      const signal = AbortSignal.timeout(timeoutMs);

      function throwAnalyzerError(error: Error): never {
        if (signal.aborted) throw new AnalyzerError('timeout', `no reply in ${timeoutMs} ms`);
        if (error.name === 'SyntaxError') {
          throw new AnalyzerError('malformed_reply', 'response body is not JSON');
        }
        const status: unknown = error instanceof APIError ? error.status : undefined;
        throw new AnalyzerError('unavailable', `request failed with status ${status ?? 'none'}`);
      }

      const completion = await client.chat.completions
        .create(createRequest(model, photo), { signal })
        .catch(throwAnalyzerError);
      return parseReply(completion);
    },
  };
}
