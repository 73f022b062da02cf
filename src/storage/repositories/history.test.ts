import { createChartWindow } from '@/domain/chartWindow';
import { getDatabase } from '@/state/database';

import { launchApp } from '../../../test/appHarness';
import { buildEntry, buildLog, storeHistory } from '../../../test/historyRecords';

let connection;

beforeEach(async () => {
  ({ connection } = await launchApp());
});

function readTotals() {
  return getDatabase().read((db) => db.history.selectTotals());
}

async function readPagedIds(limit, after) {
  const page = await getDatabase().read((db) => db.history.selectPage({ after, limit }));
  if (page.length === 0) return [];
  return [...page.map(({ id }) => id), ...(await readPagedIds(limit, page.at(-1)))];
}

async function explainQuery(query) {
  const executeStatement = jest.spyOn(connection, 'executeStatement');
  await getDatabase().read(query);
  return executeStatement.mock.calls
    .flatMap(
      ([sql, parameters]) =>
        connection.database.exec(`explain query plan ${sql}`, parameters)[0].values,
    )
    .map((row) => row.at(-1));
}

describe('totals', () => {
  test('are null with no data', async () => {
    expect(await readTotals()).toBeNull();
  });

  test('exist with a diary entry alone', async () => {
    await storeHistory({ entries: [buildEntry('2027-01-05')] });
    expect(await readTotals()).toEqual({
      sessionCount: 0,
      secondsDone: 0,
      firstDate: '2027-01-05',
    });
  });

  test('include a partial session in the time but not the count', async () => {
    await storeHistory({
      logs: [buildLog('2027-01-06'), buildLog('2027-01-04', { completed: false, secondsDone: 45 })],
    });
    expect(await readTotals()).toEqual({
      sessionCount: 1,
      secondsDone: 345,
      firstDate: '2027-01-04',
    });
  });
});

describe('pages', () => {
  test('neither skip nor repeat sessions that share a start time', async () => {
    await storeHistory({
      logs: ['b', 'e', 'a', 'd', 'c'].map((id) => buildLog('2027-01-06', { id })),
    });
    expect(await readPagedIds(2)).toEqual(['e', 'd', 'c', 'b', 'a']);
  });

  test('keep a date together when westward travel repeats it', async () => {
    await storeHistory({
      logs: [
        buildLog('2027-01-05', { id: 'first', startedAt: 1 }),
        buildLog('2027-01-06', { id: 'second', startedAt: 2 }),
        buildLog('2027-01-05', { id: 'third', startedAt: 3 }),
      ],
    });
    expect(await readPagedIds(1)).toEqual(['second', 'third', 'first']);
  });
});

test.each([
  ['a history page', (db) => db.history.selectPage({ after: buildLog('2027-01-06'), limit: 30 })],
  [
    'a diary page',
    (db) => db.diaryEntries.selectPage({ after: buildEntry('2027-01-06'), limit: 30 }),
  ],
  ['a daily chart', (db) => db.charts.selectData(createChartWindow('month', '2027-01-07'))],
  ['a monthly chart', (db) => db.charts.selectData(createChartWindow('year', '2027-01-07'))],
])('%s reads an index range, with no full scan or sort', async (_, query) => {
  const plan = (await explainQuery(query)).join('\n');
  expect(plan).toMatch(/^SEARCH .* INDEX .*local_date/m);
  expect(plan).not.toMatch(/^SCAN|B-TREE FOR ORDER BY/m);
});

test('the totals read an index, not the rows', async () => {
  const tableSteps = (await explainQuery((db) => db.history.selectTotals())).filter((step) =>
    /session_logs|diary_entries/.test(step),
  );
  expect(tableSteps).toEqual(Array(3).fill(expect.stringContaining('COVERING INDEX')));
});
