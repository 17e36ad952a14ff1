import { TEST_FOOD } from '../../../../test/support/sync/syncFixtures';
import { type DraftAction, EMPTY_DRAFT, reduceDraft } from './draftReducer';

const RICE = { id: 'rice', food: TEST_FOOD, amount: { unit: 'g', quantity: 100 } } as const;
const DAL = { ...RICE, id: 'dal' };
const TYPE_RICE: DraftAction = { type: 'setTyped', items: [RICE] };
const TYPE_RICE_AND_DAL: DraftAction = { type: 'setTyped', items: [RICE, DAL] };
const CLEAR_TEXT: DraftAction = { type: 'setTyped', items: [] };
const REMOVE_RICE: DraftAction = { type: 'remove', id: 'rice' };

function applyActions(...actions: DraftAction[]) {
  return actions.reduce(reduceDraft, EMPTY_DRAFT);
}

test('an edited amount survives further typing', () => {
  const changes = { amount: { unit: 'g', quantity: 250 } } as const;
  const draft = applyActions(TYPE_RICE, { type: 'update', id: 'rice', changes }, TYPE_RICE_AND_DAL);
  expect(draft.typedItems).toEqual([{ ...RICE, ...changes }, DAL]);
});

test('a removed item does not return with further typing', () => {
  expect(applyActions(TYPE_RICE, REMOVE_RICE, TYPE_RICE_AND_DAL).typedItems).toEqual([DAL]);
});

test('a removed item returns when it is typed anew', () => {
  expect(applyActions(TYPE_RICE, REMOVE_RICE, CLEAR_TEXT, TYPE_RICE).typedItems).toEqual([RICE]);
});

test('kept items stay when the text is cleared', () => {
  const draft = applyActions(TYPE_RICE, { type: 'keepTyped', idPrefix: 'kept-' }, CLEAR_TEXT);
  expect(draft.addedItems).toEqual([{ ...RICE, id: 'kept-rice' }]);
});
