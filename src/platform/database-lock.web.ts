const LOCK = 'fragrance-wear-log-database';
/** A reload gives its lock up within this time, and should not be reported as another tab. */
const HANDOVER_MS = 400;

/** Where expo-sqlite keeps its pool of files, and how many it makes. */
const POOL = { folder: 'expo-sqlite', files: 6 };

/**
 * expo-sqlite fills the pool only while it is empty, so a reload during the first launch can leave
 * no file for the journal, for good. This adds empty ones, and opens none that is there.
 */
async function completePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL.folder, { create: true });
  const names = new Set<string>();
  for await (const name of pool.keys()) names.add(name);
  for (let spare = 0; names.size > 0 && names.size < POOL.files; spare++) {
    names.add((await pool.getFileHandle(`spare-${spare}`, { create: true })).name);
  }
}

let claim: Promise<void> | undefined;

/** Only one tab can have the database open. Resolves when it is this tab's turn, for good. */
export async function claimDatabase(onWaiting: () => void): Promise<void> {
  claim ??= new Promise((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request(LOCK, holdUntilClosed).catch(reject);
  });
  const timer = setTimeout(onWaiting, HANDOVER_MS);
  await claim.finally(() => clearTimeout(timer));
  await completePool();
}
