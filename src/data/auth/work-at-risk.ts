import type { UnsentWork } from '../account';
import type { DataServices } from '../services/data-services';
import type { ActiveSession } from './session-keeper';

const FLUSH_TIMEOUT_MS = 15_000;

/** Syncs for up to `FLUSH_TIMEOUT_MS`, then counts what clearing the device could lose. Null if nothing. */
export async function findWorkAtRisk(services: DataServices, session: ActiveSession): Promise<UnsentWork | null> {
  await new Promise<void>((resolve, reject) => {
    const cancelTimeout = services.setTimer(FLUSH_TIMEOUT_MS, resolve);
    session.flush().finally(cancelTimeout).then(resolve, reject);
  });
  const work = session.account.unsentWork();

  // Restoring a backup ends every session, so after a refused refresh the device may hold the only copy of any record.
  if (session.connection.isRefused()) {
    const { properties, recentlyDeleted } = session.account.records.getState();
    const homes = [...properties.values()];
    const rows = homes.flatMap((home) => [home.property, ...home.expenses, ...home.adjustments]);
    work.changeCount = Math.max(work.changeCount, rows.length + recentlyDeleted.length);
    work.fileCount = Math.max(work.fileCount, homes.flatMap((home) => home.documents).length);
  }
  return work.changeCount + work.fileCount + work.draftCount > 0 ? work : null;
}
