function interceptMethods(target, methodNames, beforeWrite) {
  for (const methodName of methodNames) {
    const method = target[methodName];
    target[methodName] = async (...args) => {
      beforeWrite(methodName, args);
      return method(...args);
    };
  }
  return target;
}

/** Calls `beforeWrite(methodName, args)` before each write of the app. If it throws, the write fails. */
export function interceptWrites({ database, fileSystem, keystore }, beforeWrite) {
  const { openDatabase } = database;
  const { openWriter } = fileSystem;
  database.openDatabase = async () => interceptMethods(await openDatabase(), ['executeBatch'], beforeWrite);
  fileSystem.openWriter = async (uri) =>
    interceptMethods(await openWriter(uri), ['writeBytes', 'closeFile'], beforeWrite);
  interceptMethods(database, ['deleteDatabase'], beforeWrite);
  interceptMethods(fileSystem, ['openWriter', 'deleteFile', 'clearDirectory'], beforeWrite);
  interceptMethods(keystore, ['storeKey', 'deleteKey'], beforeWrite);
}
