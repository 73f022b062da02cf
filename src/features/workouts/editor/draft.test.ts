import { moveDraftItem } from './draft';

it.each([
  ['a', 1, 'bac'],
  ['a', 2, 'bca'],
  ['c', -2, 'cab'],
  ['b', 0, 'abc'],
  ['a', -1, 'abc'],
  ['c', 1, 'abc'],
  ['unknown', 1, 'abc'],
])('moving item %s of abc by %d gives %s', (movedKey, offset, expectedOrder) => {
  const items = [...'abc'].map((key) => ({ key, exerciseId: 'chinTuck', seconds: '30' }));

  const keys = moveDraftItem(items, movedKey, offset).map(({ key }) => key);

  expect(keys).toEqual([...expectedOrder]);
});
