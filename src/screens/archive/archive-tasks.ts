// Loaded on demand, as one piece, so that the ZIP code that both tasks share stays out of the first load.
import type { SetAsideRow } from '../../core/archive/records-file';
import { restoreArchive } from '../../core/archive/restore-archive';
import type { RestoreSummary } from '../../core/archive/restore-plan';
import { writeArchive } from '../../core/archive/write-archive';
import { calendarDateOf } from '../../core/dates';
import { success, type Result } from '../../core/result';
import type { AccountRecords } from '../../data/account';
import { sha256Of } from '../../data/files/sha256';
import type { PickedFile } from '../../data/services/pickers';
import { handOver, type Device, type HandedOver } from '../jobs/hand-over';
import { unlessCanceled } from '../jobs/unless-canceled';

export interface Downloaded extends HandedOver {
  /** False if the server could not be asked for what other devices have changed. */
  upToDate: boolean;
}

export async function downloadEverything(device: Device): Promise<Result<Downloaded>> {
  const { account, services, signal } = device;
  const synced = await unlessCanceled(account.sync(), signal);
  const records = account.records.getState();
  const everything = {
    settings: records.settings,
    homes: [...records.properties.values()],
    unreadableHomeCount: records.unreadablePropertyCount,
    setAside: setAsideRows(records),
    now: services.now(),
  };
  const handedOver = await handOver(device, async (job, openFile) => {
    const write = await openFile(`Home cost basis records ${calendarDateOf(everything.now)}.zip`, 'application/zip');
    return writeArchive(everything, job, write);
  });
  return handedOver.ok ? success({ ...handedOver.value, upToDate: synced.ok }) : handedOver;
}

export function restoreEverything(file: PickedFile, device: Device): Promise<Result<RestoreSummary>> {
  const { account, services, progress } = device;
  return restoreArchive(file, account, { progress, sha256: (bytes) => sha256Of(services, bytes) });
}

function setAsideRows({ recentlyDeleted, needsAttention }: AccountRecords): SetAsideRow[] {
  const waiting = needsAttention.flatMap((item): SetAsideRow[] => {
    if (item.kind === 'work_under_deleted_property') return [];
    return [{ reason: item.kind, ...(item.kind === 'refused' ? item.change : item.other) }];
  });
  return [...recentlyDeleted.map((item) => ({ reason: 'deleted' as const, ...item })), ...waiting];
}
