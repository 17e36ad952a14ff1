import { createTestBackend } from '../../support/backend';
import { testEnvironment } from '../../support/testEnvironment';

const backend = createTestBackend();
afterAll(() => backend.close());

async function postToPull(body: string) {
  const { idToken } = await backend.createTestUser();
  const response = await fetch(`${testEnvironment.functionsUrl}/api/sync.pull`, {
    method: 'POST',
    headers: { authorization: `Bearer ${idToken}`, 'content-type': 'application/json' },
    body,
  });
  return { status: response.status, text: await response.text() };
}

test('refuses a body over the size limit with 413', async () => {
  const { status } = await postToPull(JSON.stringify({ cursor: 'x'.repeat(5_000_000) }));

  expect(status).toBe(413);
});

test.each([
  ['deep nesting', `${'['.repeat(1000)}${']'.repeat(1000)}`],
  ['a long array', JSON.stringify(Array(10_000).fill(0))],
])('refuses %s with 400 before validating it', async (_name, json) => {
  expect(await postToPull(`{"cursor":${json}}`)).toEqual({
    status: 400,
    text: expect.stringMatching(/^body is nested too deeply/),
  });
});

test('does not repeat a large input in its refusal', async () => {
  const { status, text } = await postToPull(
    JSON.stringify({ cursor: 0, ['x'.repeat(100_000)]: 0 }),
  );

  expect(status).toBe(400);
  expect(text.length).toBeLessThan(2000);
});
