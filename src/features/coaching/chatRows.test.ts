import type { ChatMessage } from '@sorrel/domain';

import { listChatRows } from './chatRows';

const createMessage = (id: string, at: Date): ChatMessage => ({
  id,
  senderId: 'coach',
  sequence: 1,
  at: at.getTime(),
  content: { type: 'text', text: id },
});

test('the first message of each local day starts a day', () => {
  const rows = listChatRows(
    [
      createMessage('evening', new Date(2027, 2, 9, 20)),
      createMessage('before midnight', new Date(2027, 2, 9, 23, 59)),
      createMessage('after midnight', new Date(2027, 2, 10, 0, 1)),
    ],
    [],
  );
  expect(rows.map(({ id, startsDay }) => [id, startsDay])).toEqual([
    ['after midnight', true],
    ['before midnight', false],
    ['evening', true],
  ]);
});

test('a message that is both stored and in the outbox appears once', () => {
  const stored = createMessage('hello', new Date(2027, 2, 9));
  const unconfirmed = { id: stored.id, threadId: 'thread', text: 'hello', createdAt: stored.at };
  expect(listChatRows([stored], [unconfirmed])).toMatchObject([{ type: 'stored' }]);
});
