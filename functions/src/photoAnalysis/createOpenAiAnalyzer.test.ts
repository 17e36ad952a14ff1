import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createConfiguredAnalyzer } from './createConfiguredAnalyzer';
import { createOpenAiAnalyzer } from './createOpenAiAnalyzer';

type Responder = (response: ServerResponse) => void;

const RICE = {
  name: 'Rice',
  grams: 150,
  kcal: 195,
  protein: 4,
  fat: 0.5,
  carbs: 42,
  confidence: 0.9,
};
const JSON_HEADERS = { 'content-type': 'application/json', 'retry-after-ms': '1' };

/** One for each request in turn; the last one repeats. */
let responders: Responder[];
let requests: { url?: string; authorization?: string; body: unknown }[];

const server = createServer(async (request, response) => {
  const { url, headers } = request;
  const body = await json(request).catch(() => undefined);
  requests.push({ url, authorization: headers.authorization, body });
  (responders[requests.length - 1] ?? responders.at(-1))?.(response);
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => server.closeAllConnections());
afterAll(() => server.close());

function sendJson(status: number, body: unknown): Responder {
  return (response) => response.writeHead(status, JSON_HEADERS).end(JSON.stringify(body));
}

function sendContent(content: string | null, finishReason = 'stop'): Responder {
  return sendJson(200, { choices: [{ finish_reason: finishReason, message: { content } }] });
}

function sendItems(...items: object[]): Responder {
  return sendContent(JSON.stringify({ items }));
}

function analyzePhoto(nextResponders: Responder[], timeoutMs?: number) {
  responders = nextResponders;
  requests = [];
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  const options = { baseUrl, model: 'vision', apiKey: 'key', recipient: 'Test', timeoutMs };
  return createOpenAiAnalyzer(options).analyzePhoto({
    jpeg: Buffer.from('jpeg'),
    cuisines: ['west_african'],
  });
}

test('sends the photo, cuisines, oil question and schema, and no field that Gemini refuses', async () => {
  await analyzePhoto([sendItems(RICE)]);

  const content = [
    { type: 'text', text: expect.stringMatching(/cooking oil[^]*west african[^]*"confidence"/) },
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,anBlZw==' } },
  ];
  const jsonSchema = {
    name: 'meal_analysis',
    strict: true,
    schema: expect.objectContaining({ required: ['items'] }),
  };
  expect(requests).toEqual([
    {
      url: '/v1/chat/completions',
      authorization: 'Bearer key',
      body: {
        model: 'vision',
        max_tokens: 2048,
        messages: [{ role: 'user', content }],
        response_format: { type: 'json_schema', json_schema: jsonSchema },
      },
    },
  ]);
});

test.each([
  ['plain JSON', sendItems(RICE), [RICE]],
  [
    'JSON in a code block',
    sendContent(`\`\`\`json\n${JSON.stringify({ items: [RICE] })}\n\`\`\`\n`),
    [RICE],
  ],
  ['a photo without food', sendItems(), []],
  [
    'an item under a gram',
    sendItems(RICE, { ...RICE, grams: 0.2, kcal: 0, protein: 0, fat: 0, carbs: 0 }),
    [RICE],
  ],
])('reads %s', async (_description, responder, expectedItems) => {
  expect(await analyzePhoto([responder])).toEqual(expectedItems);
});

test.each<[string, Responder]>([
  ['a reply cut off at max_tokens', sendContent(JSON.stringify({ items: [RICE] }), 'length')],
  ['prose', sendContent('That looks like rice.')],
  ['a refusal', sendContent(null)],
  ['no choices', sendJson(200, { choices: [] })],
  [
    'an HTML page',
    (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<p>'),
  ],
  ['a body that is not JSON', (response) => response.writeHead(200, JSON_HEADERS).end('{"cho')],
  ['a missing number', sendItems({ ...RICE, fat: undefined })],
  ['a number as text', sendItems({ ...RICE, kcal: '195' })],
  ['a negative number', sendItems({ ...RICE, protein: -4 })],
  ['a weight over 5,000 g', sendItems({ ...RICE, grams: 15_000 })],
  ['a confidence over 1', sendItems({ ...RICE, confidence: 90 })],
  ['more energy than pure fat', sendItems({ ...RICE, kcal: 1950 })],
  ['macros heavier than the food', sendItems({ ...RICE, carbs: 420 })],
  ['a blank name', sendItems({ ...RICE, name: ' ' })],
  ['too many items', sendItems(...Array<object>(21).fill(RICE))],
])('reports %s as malformed_reply', async (_description, responder) => {
  await expect(analyzePhoto([responder])).rejects.toMatchObject({ reason: 'malformed_reply' });
});

test.each([
  [
    'llama.cpp while loading',
    503,
    { error: { code: 503, message: 'secret', type: 'unavailable_error' } },
  ],
  [
    'llama.cpp context size',
    400,
    { error: { code: 400, message: 'secret', type: 'exceed_context_size_error' } },
  ],
  [
    'llama.cpp without a projector',
    500,
    { error: { code: 500, message: 'secret', type: 'server_error' } },
  ],
  ['Ollama invalid request', 400, { error: { message: 'secret', type: 'invalid_request_error' } }],
  ['Ollama unknown model', 404, { error: { message: 'secret', type: 'not_found_error' } }],
  ['Ollama API error', 500, { error: { message: 'secret', type: 'api_error' } }],
  ['vLLM', 400, { error: { message: 'secret', type: 'BadRequestError', param: null, code: 400 } }],
  ['Gemini', 429, [{ error: { code: 429, message: 'secret', status: 'RESOURCE_EXHAUSTED' } }]],
  ['a refused key', 401, 'secret'],
])('reports the error of %s as unavailable, without its text', async (_server, status, body) => {
  await expect(analyzePhoto([sendJson(status, body)])).rejects.toMatchObject({
    reason: 'unavailable',
    message: `request failed with status ${status}`,
  });
});

test('reports a dropped connection as unavailable', async () => {
  await expect(analyzePhoto([(response) => response.destroy()])).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

test('retries once while the model is loading', async () => {
  expect(await analyzePhoto([sendJson(503, { error: { code: 503 } }), sendItems(RICE)])).toEqual([
    RICE,
  ]);
});

test.each<[string, Responder]>([
  ['no response', () => undefined],
  ['a body that stalls', (response) => response.writeHead(200, JSON_HEADERS).write('{')],
])('reports %s as timeout', async (_description, responder) => {
  await expect(analyzePhoto([responder], 200)).rejects.toMatchObject({ reason: 'timeout' });
});

describe('configuration', () => {
  const PHOTO_ANALYSIS_URL = 'https://vision.example/v1';

  test('has no default endpoint', () => {
    expect(createConfiguredAnalyzer({})).toBeUndefined();
  });

  test('names the host as the recipient by default', () => {
    const analyzer = createConfiguredAnalyzer({
      PHOTO_ANALYSIS_URL,
      PHOTO_ANALYSIS_MODEL: 'vision',
    });

    expect(analyzer?.recipient).toBe('vision.example');
  });

  test('requires a model with the URL', () => {
    expect(() => createConfiguredAnalyzer({ PHOTO_ANALYSIS_URL })).toThrow('PHOTO_ANALYSIS_MODEL');
  });
});
