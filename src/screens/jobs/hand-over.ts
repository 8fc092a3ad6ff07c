import type { Omission } from '../../core/report/exhibits';
import type { Job } from '../../core/report/job';
import { failure, success, type Result } from '../../core/result';
import type { Account } from '../../data/account';
import type { DeviceServices } from '../../data/services/device-services';
import type { OutgoingFile } from '../../data/services/sharing';
import { unlessCanceled } from './unless-canceled';
import { JobCanceledError, type JobControls } from './use-job';

export interface HandedOver {
  fileNames: string[];
  omissions: Omission[];
}

export interface Device extends JobControls {
  account: Account;
  services: DeviceServices;
}

type OpenFile = (name: string, mime: string) => Promise<OutgoingFile['write']>;

/** Makes files, and shares them only once all are whole. Canceled or failed work leaves none behind. */
export async function handOver(
  { account, services, progress, signal }: Device,
  make: (job: Job, openFile: OpenFile) => Promise<Omission[]>,
): Promise<Result<HandedOver>> {
  const unshared = new Map<string, OutgoingFile>();
  const job: Job = {
    progress,
    readFile: (document) => unlessCanceled(account.files.read(document), signal),
    async renderPdf(html) {
      const rendered = await unlessCanceled<Uint8Array>(services.printer.renderPdf(html).then(success), signal);
      if (!rendered.ok) throw new JobCanceledError();
      return rendered.value;
    },
    maxConcurrentRenders: services.printer.maxConcurrentRenders,
  };
  const openFile: OpenFile = async (name, mime) => {
    const file = await services.sharing.createFile(name, mime).catch(asWriteFailure);
    unshared.set(name, file);
    return (chunk) => file.write(chunk).catch(asWriteFailure);
  };

  try {
    const omissions = await make(job, openFile);
    const files = [...unshared].sort(([one], [other]) => one.localeCompare(other, 'en-US', { numeric: true }));
    for (const [done, [name, file]] of files.entries()) {
      await progress({ label: 'Handing over', done, total: files.length });
      await file.share();
      unshared.delete(name);
    }
    return success({ fileNames: files.map(([name]) => name), omissions });
  } catch (error) {
    if (error instanceof WriteFailure) return failure('storage', error.message);
    throw error;
  } finally {
    await Promise.allSettled(Array.from(unshared.values(), (file) => file.discard()));
  }
}

class WriteFailure extends Error {}

function asWriteFailure(cause: unknown): never {
  throw new WriteFailure('The file could not be saved. Free some space on this device, then try again.', { cause });
}
