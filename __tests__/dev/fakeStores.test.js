import { createTestServices } from '../../test-utils/createTestServices';

describe('fake stores', () => {
  it('runs parameterised SQL with JSON functions', async () => {
    const database = await (await createTestServices()).openDatabase();
    await database.execAsync('BEGIN; CREATE TABLE notes (text TEXT); COMMIT;');

    const result = await database.runAsync('INSERT INTO notes SELECT value FROM json_each(?)', [
      '["milk", "茶"]',
    ]);

    expect(result.changes).toBe(2);
    expect(await database.getAllAsync('SELECT * FROM notes')).toEqual([
      { text: 'milk' },
      { text: '茶' },
    ]);
  });

  it('applies the write limit across stores', async () => {
    const { disk, keyValueStore, secureStore } = await createTestServices();
    disk.failWritesAfter(1);

    await keyValueStore.setItem('first', 'stored');

    await expect(secureStore.setItem('second', 'lost')).rejects.toThrow('disk is full');
    expect(await secureStore.getItem('second')).toBeNull();
  });

  it('counts written text in UTF-8 bytes', async () => {
    const { disk, keyValueStore } = await createTestServices();

    await keyValueStore.setItem('title', 'café');

    expect(disk.getCounters()).toMatchObject({ writeCount: 1, bytesWritten: 5 });
  });
});
