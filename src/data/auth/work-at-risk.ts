import type { UnsentWork } from '../account';
import type { DataServices } from '../services/data-services';
import type { ActiveSession } from './session-keeper';

const FLUSH_LIMIT_MS = 15_000;

/** Sends what it can in a short while, then gives what clearing the device would lose, if anything. */
export async function workAtRisk(services: DataServices, session: ActiveSession): Promise<UnsentWork | null> {
  await new Promise<void>((resolve, reject) => {
    const cancelLimit = services.setTimer(FLUSH_LIMIT_MS, resolve);
    session.flush().finally(cancelLimit).then(resolve, reject);
  });
  const work = session.account.unsentWork();

  // A server that does not know the user has none of the records.
  if (session.signIn.refusal === 'unknown_user') {
    const homes = [...session.account.records.getState().properties.values()];
    const rows = homes.flatMap((home) => [home.property, ...home.expenses, ...home.adjustments]);
    work.changeCount = Math.max(work.changeCount, rows.length);
    work.fileCount = Math.max(work.fileCount, homes.flatMap((home) => home.documents).length);
  }
  return work.changeCount + work.fileCount + work.draftCount > 0 ? work : null;
}
