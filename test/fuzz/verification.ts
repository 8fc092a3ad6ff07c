import { isDeepStrictEqual } from 'node:util';

import type { Device } from '../support/running-device';
import type { Violation } from './counts';
import type { Oracle } from './oracle';
import { listConflicts, listDeletedRows, listLiveRows, observeVersion } from './visible-rows';

function takeSnapshot(device: Device) {
  return {
    settings: device.records().settings,
    rows: [...listLiveRows(device), ...listDeletedRows(device)],
    conflicts: listConflicts(device),
  };
}

function findDivergences(devices: Device[], newDevice: Device) {
  const details = devices.flatMap((device, index) => {
    const { changeCount, fileCount } = device.account.unsentWork();
    if (changeCount + fileCount > 0) return `device ${index} has ${changeCount} changes and ${fileCount} files unsent`;
    const hasConverged = isDeepStrictEqual(takeSnapshot(device), takeSnapshot(newDevice));
    return hasConverged ? [] : `device ${index} differs from the server`;
  });
  return details.map((detail): Violation => ({ kind: 'divergences', detail }));
}

async function findFileViolations(devices: Device[], oracle: Oracle, serverFileIds: string[]) {
  const undeletedIds = serverFileIds.filter((id) => oracle.isPermanentlyDeleted(id));
  const details = undeletedIds.map((id) => `the server still stores deleted file ${id}`);
  for (const [index, device] of devices.entries()) {
    for (const { table, row } of listLiveRows(device)) {
      if (table !== 'documents') continue;
      const bytes = await device.account.files.read(row);
      const isIntact = bytes.ok && Buffer.compare(bytes.value, oracle.files.get(row.id) ?? Buffer.of()) === 0;
      if (!isIntact) details.push(`device ${index} cannot read file ${row.id}`);
    }
    for (const id of oracle.files.keys()) {
      const isStored = device.services.disk.files.has(`${device.account.userId}/${id}`);
      if (isStored && oracle.isPermanentlyDeleted(id)) details.push(`device ${index} still stores deleted file ${id}`);
    }
  }
  return details.map((detail): Violation => ({ kind: 'lostFiles', detail }));
}

/** `newDevice` started with an empty store, so its state is the server's. */
export async function verifyFinalState(devices: Device[], newDevice: Device, oracle: Oracle, serverFileIds: string[]) {
  const { rows, conflicts } = takeSnapshot(newDevice);
  const offered = conflicts.map(({ other }) => observeVersion(other));
  return [
    ...oracle.findViolations(rows.map(observeVersion), offered),
    ...findDivergences(devices, newDevice),
    ...(await findFileViolations([...devices, newDevice], oracle, serverFileIds)),
  ];
}
