const LOCK = 'fragrance-wear-log-database';
/** A reload gives its lock up within this time, and should not be reported as another tab. */
const HANDOVER_MS = 400;

let claim: Promise<void> | undefined;

/** Only one tab can have the database open. Resolves when it is this tab's turn, for good. */
export async function claimDatabase(onWaiting: () => void): Promise<void> {
  claim ??= new Promise((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request(LOCK, holdUntilClosed).catch(reject);
  });
  const timer = setTimeout(onWaiting, HANDOVER_MS);
  await claim.finally(() => clearTimeout(timer));
}
