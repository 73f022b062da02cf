import { parseShortcutMessage } from './shortcut';

const MESSAGE = { type: 'pain', id: 'A1', at: 1_799_312_400_000, pain: 6 };

test.each([0, 6, 10])('accepts pain level %d', (pain) => {
  expect(parseShortcutMessage(JSON.stringify({ ...MESSAGE, pain }))).toEqual({ ...MESSAGE, pain });
});

test.each([
  { pain: -1 },
  { pain: 11 },
  { pain: 5.5 },
  { pain: '6' },
  { pain: null },
  { id: '' },
  { id: 7 },
  { at: 'now' },
  { at: -1 },
  { at: 1e18 },
  { type: 'mood' },
])('rejects a message with %j', (fields) => {
  expect(parseShortcutMessage(JSON.stringify({ ...MESSAGE, ...fields }))).toBeNull();
});

test.each(['', '{"type":', 'null', '6', '[]'])('rejects the text %j', (text) => {
  expect(parseShortcutMessage(text)).toBeNull();
});
