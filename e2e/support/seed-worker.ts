// Runs in the browser. Stores a database file through expo-sqlite's own file system, so that the
// app finds it as if it had written it.
import { AccessHandlePoolVFS } from '../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
import * as flags from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

const FOLDER = 'expo-sqlite';
const FILE_ID = 1;

/** The app's worker can hold the files for a moment after its page has gone. */
async function emptyStorage(attemptsLeft = 100): Promise<void> {
  const root = await navigator.storage.getDirectory();
  try {
    await root.getDirectoryHandle(FOLDER, { create: true });
    await root.removeEntry(FOLDER, { recursive: true });
  } catch (error) {
    if (attemptsLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return emptyStorage(attemptsLeft - 1);
  }
}

async function store(file: File) {
  await emptyStorage();
  const files = await AccessHandlePoolVFS.create(FOLDER, {});
  const mode = flags.SQLITE_OPEN_MAIN_DB | flags.SQLITE_OPEN_CREATE | flags.SQLITE_OPEN_READWRITE;
  files.jOpen(file.name, FILE_ID, mode, new DataView(new ArrayBuffer(4)));
  const status = files.jWrite(FILE_ID, new Uint8Array(await file.arrayBuffer()), 0);
  files.jClose(FILE_ID);
  await files.close();
  if (status !== flags.SQLITE_OK) throw new Error('The browser stored only part of the database.');
}

onmessage = ({ data }) =>
  store(data).then(
    () => postMessage(null),
    (error) => postMessage(String(error)),
  );
