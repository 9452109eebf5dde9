import { openDatabaseAsync } from 'expo-sqlite';
import { failStatement, queryPlan, recordStatements, seedDatabase } from './fakes/sqlite';
import { databaseFile } from './node-sqlite';

async function openWithTable(name: string) {
  const db = await openDatabaseAsync(name);
  await db.execAsync('create table notes (id integer primary key, body text)');
  return db;
}

test('a named database outlives its connection, and can seed another', async () => {
  const db = await openWithTable('first.db');
  const insert = await db.prepareAsync('insert into notes values (?, ?)');
  await insert.executeAsync([1, 'a']);
  await insert.executeAsync([2, 'b']);
  await db.closeAsync();
  seedDatabase('second.db', databaseFile('first.db'));

  for (const name of ['first.db', 'second.db']) {
    const reopened = await openDatabaseAsync(name);
    expect(await reopened.getAllAsync('select body from notes')).toEqual([
      { body: 'a' },
      { body: 'b' },
    ]);
  }
});

test('the chosen statement fails once, and statements can be explained', async () => {
  const db = await openWithTable(':memory:');
  const fault = failStatement(2);
  await db.runAsync('insert into notes values (1, ?)', ['a']);
  await expect(db.runAsync('delete from notes')).rejects.toThrow('disk is full');
  expect(fault.fired).toBe(true);

  const statements = recordStatements();
  expect(await db.getFirstAsync('select body from notes where id = ?', [1])).toEqual({ body: 'a' });
  expect(statements.map(queryPlan)).toEqual([['SEARCH notes USING INTEGER PRIMARY KEY (rowid=?)']]);
});
