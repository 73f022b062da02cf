import { act, renderHook } from '@testing-library/react-native';

import { quickDraftSchema } from './draftSchema';
import { useItemList } from './useItemList';
import { useWorkoutForm } from './useWorkoutForm';

const ITEMS = [
  { key: 'a', exerciseId: 'chinTuck', seconds: '11' },
  { key: 'b', exerciseId: 'chinTuck', seconds: '22' },
  { key: 'c', exerciseId: 'shoulderRoll', seconds: '33' },
];

let list;

async function removeItems(keys: string) {
  for (const key of keys) await act(async () => list.current.actions.removeItem(key));
}

function undoLastRemoval() {
  return act(async () => list.current.actions.undoRemoval(list.current.lastRemoval));
}

beforeEach(() => {
  const getDraft = () => ({ name: '', items: ITEMS, restSeconds: '5' });
  list = renderHook(() => useItemList(useWorkoutForm(quickDraftSchema, getDraft))).result;
});

it.each(['a', 'b', 'c', 'ac', 'abc', 'cab'])(
  'undoing the removal of %s restores the order and the seconds',
  async (keys) => {
    await removeItems(keys);
    expect(list.current.items).toHaveLength(ITEMS.length - keys.length);

    for (let count = 0; count < keys.length; count += 1) await undoLastRemoval();

    expect(list.current.items).toEqual(ITEMS);
  },
);

it('records one removal for an item that is removed twice', async () => {
  await removeItems('bb');
  await undoLastRemoval();

  expect(list.current.lastRemoval).toBeUndefined();
});

it('keeps an edit made between a removal and its undo', async () => {
  await removeItems('a');
  await act(async () => list.current.actions.setSeconds('c', '99'));
  await undoLastRemoval();

  expect(list.current.items.map(({ seconds }) => seconds)).toEqual(['11', '22', '99']);
});

it('keeps the identity of `actions`, on which the memoized rows depend', async () => {
  const { actions } = list.current;
  await removeItems('a');
  await act(async () => actions.setSeconds('c', '99'));

  expect(list.current.actions).toBe(actions);
});
