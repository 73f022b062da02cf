import { act, renderHook } from '@testing-library/react-native';

import { addDays } from '@/domain/localDate';

import { removeDiaryEntry } from './diary';
import { PAGE_SIZE, usePagedQuery } from './usePagedQuery';
import { advanceTime, launchApp } from '../../test/appHarness';
import { buildEntry, storeHistory } from '../../test/historyRecords';

function runAndSettle(action = () => {}) {
  return act(async () => {
    await action();
    await advanceTime(0);
  });
}

async function renderPagedEntries(entryCount) {
  const { connection } = await launchApp();
  const entries = Array.from({ length: entryCount }, (_, index) =>
    buildEntry(addDays('2027-01-06', -index)),
  );
  await storeHistory({ entries });
  const selectDiaryPage = (db, request) => db.diaryEntries.selectPage(request);
  const { result } = renderHook(() => usePagedQuery(selectDiaryPage));
  await runAndSettle();
  return { connection, entries, result };
}

test.each([
  [PAGE_SIZE, false],
  [PAGE_SIZE + 1, true],
])('with %i rows, loads one page and hasMore is %s', async (entryCount, hasMore) => {
  const { entries, result } = await renderPagedEntries(entryCount);
  expect(result.current).toMatchObject({ items: entries.slice(0, PAGE_SIZE), hasMore });
});

test('overlapping loadMore calls repeat no row', async () => {
  const { entries, result } = await renderPagedEntries(PAGE_SIZE + 5);
  await runAndSettle(() => {
    result.current.loadMore();
    result.current.loadMore();
  });
  expect(result.current).toMatchObject({ items: entries, hasMore: false });
});

test('a deletion shows, and the list keeps its loaded length', async () => {
  const { entries, result } = await renderPagedEntries(3 * PAGE_SIZE);
  await runAndSettle(result.current.loadMore);
  await runAndSettle(() => removeDiaryEntry(entries[0].id));
  expect(result.current.items).toEqual(entries.slice(1, 2 * PAGE_SIZE + 1));
});

test('an insertion shows, and a short list keeps its last row', async () => {
  const { entries, result } = await renderPagedEntries(3);
  const inserted = buildEntry('2027-01-07');
  await runAndSettle(() => storeHistory({ entries: [inserted] }));
  expect(result.current.items).toEqual([inserted, ...entries]);
});

describe('after a failed page', () => {
  async function failSecondPage() {
    const rendered = await renderPagedEntries(PAGE_SIZE + 5);
    rendered.connection.failWhen = () => true;
    await runAndSettle(rendered.result.current.loadMore);
    rendered.connection.failWhen = () => false;
    return rendered;
  }

  test('the loaded rows stay', async () => {
    const { entries, result } = await failSecondPage();
    expect(result.current).toMatchObject({ status: 'error', items: entries.slice(0, PAGE_SIZE) });
  });

  test('retry loads the page', async () => {
    const { entries, result } = await failSecondPage();
    await runAndSettle(result.current.retry);
    expect(result.current).toMatchObject({ status: 'ready', items: entries });
  });
});
