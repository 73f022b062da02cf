import { routineSchema } from '@/domain/routineSchema';

import { getDatabase } from './database';
import { removeRoutine, saveRoutine } from './routines';
import { startSession } from './session/start';
import { advanceTime, getSession, LAUNCH_TIME, launchApp } from '../../test/appHarness';

const ITEMS = [{ exerciseId: 'chinTuck', seconds: 30, restSeconds: 5 }];

let services;
let routineId;

function readRoutines() {
  return getDatabase().read((db) => db.routines.selectAll());
}

beforeEach(async () => {
  services = await launchApp();
  routineId = await saveRoutine({ name: 'Morning', items: ITEMS });
  await advanceTime(1000);
});

it('stores a routine that routineSchema accepts unchanged', async () => {
  const [routine] = await readRoutines();

  expect(routineSchema.parse(routine)).toEqual(routine);
});

it('lists the newest routine first', async () => {
  await saveRoutine({ name: 'Evening', items: ITEMS });

  expect(await readRoutines()).toMatchObject([{ name: 'Evening' }, { name: 'Morning' }]);
});

it('keeps the id and createdAt of an edited routine', async () => {
  const changes = { name: `首 "'); --`, items: [...ITEMS, ...ITEMS] };

  await saveRoutine(changes, routineId);

  expect(await readRoutines()).toEqual([
    { ...changes, id: routineId, createdAt: LAUNCH_TIME, updatedAt: LAUNCH_TIME + 1000 },
  ]);
});

it('removes only the given routine', async () => {
  await saveRoutine({ name: 'Evening', items: ITEMS });

  await removeRoutine(routineId);

  expect(await readRoutines()).toMatchObject([{ name: 'Evening' }]);
});

it('does not start a stored routine without Pro', async () => {
  const [routine] = await readRoutines();

  expect(await startSession({ kind: 'routine', routine })).toBe('needsPro');
  expect(getSession()).toBeNull();
});

it.each([
  ['creating', () => saveRoutine({ name: 'Evening', items: ITEMS })],
  ['editing', () => saveRoutine({ name: 'Evening', items: ITEMS }, routineId)],
  ['removing', () => removeRoutine(routineId)],
])('changes nothing when any one statement fails while %s', async (_, writeRoutine) => {
  const routinesBefore = await readRoutines();
  const failedStatements = [];

  for (let failingIndex = 0; failedStatements.at(-1) !== 'commit'; failingIndex += 1) {
    const statements = [];
    services.connection.failWhen = (sql) => statements.push(sql) === failingIndex + 1;
    await expect(writeRoutine()).rejects.toThrow();
    failedStatements.push(statements[failingIndex]);
    expect(await readRoutines()).toEqual(routinesBefore);
  }

  await writeRoutine();
  expect(await readRoutines()).not.toEqual(routinesBefore);
});
