import initSqlJs from 'sql.js';

/** Reads the preview's SQLite file from IndexedDB, or replaces it with `newBytes`. */
function accessDatabaseFile(page, newBytes = undefined) {
  return page.evaluate(async (bytes) => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await getResult(indexedDB.open('keyval-store')))
      .transaction('keyval', 'readwrite')
      .objectStore('keyval');
    return getResult(bytes ? store.put(bytes, 'database') : store.get('database'));
  }, newBytes);
}

/** Runs `sql` on the stored file. The app sees the result after a restart. */
export async function executeSql(page, sql) {
  const database = new (await initSqlJs()).Database(await accessDatabaseFile(page));
  database.run(sql);
  await accessDatabaseFile(page, database.export());
}

export async function damageRecords(page, ids) {
  for (const id of ids)
    await executeSql(page, `UPDATE records SET ciphertext = zeroblob(64) WHERE id = '${id}'`);
}
