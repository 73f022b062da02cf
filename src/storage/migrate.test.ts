import { migrateDatabase } from './migrate';
import { createSqlConnection } from '../../test/fakes/sqlConnection';

const CREATE_TABLE = "create table notes (body text); insert into notes values ('kept');";
const ADD_COLUMN = 'alter table notes add column rank integer default 1;';

let connection;

beforeEach(async () => {
  connection = await createSqlConnection();
  await migrateDatabase(connection, [CREATE_TABLE]);
});

test('only the pending migrations run', async () => {
  await migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);
  expect(await connection.executeStatement('select * from notes')).toEqual([['kept', 1]]);
});

test('a migration that fails midway changes nothing', async () => {
  await expect(
    migrateDatabase(connection, [CREATE_TABLE, `${ADD_COLUMN} invalid;`]),
  ).rejects.toThrow('syntax error');
  expect(await connection.executeStatement('select * from notes, pragma_user_version')).toEqual([
    ['kept', 1],
  ]);
});
