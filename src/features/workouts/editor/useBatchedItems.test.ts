import { act, renderHook } from '@testing-library/react-native';

import { useBatchedItems } from './useBatchedItems';

const ITEMS = Array.from({ length: 14 }, (_, index) => index);

function mountNextBatch() {
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns a long list one batch at a time', () => {
  const { result } = renderHook(useBatchedItems, { initialProps: ITEMS });
  expect(result.current).toEqual(ITEMS.slice(0, 6));
  mountNextBatch();
  expect(result.current).toEqual(ITEMS.slice(0, 12));
  mountNextBatch();
  expect(result.current).toEqual(ITEMS);
});

it('keeps every item mounted when the list changes', () => {
  const { result, rerender } = renderHook(useBatchedItems, { initialProps: ITEMS });
  mountNextBatch();
  mountNextBatch();

  rerender(ITEMS.slice(1));

  expect(result.current).toEqual(ITEMS.slice(1));
});
