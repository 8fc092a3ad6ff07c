import pLimit from 'p-limit';

import { failure, success, type Result } from '../../core/result';
import type { AccountFiles, KeptFile } from '../account';
import type { AccountContext } from '../account-context';
import { getFile } from '../api/calls';
import type { FileAddress, FileFolder } from '../services/data-services';
import { attemptStorage } from '../store/storage-failure';
import { describeFile } from './describe-file';
import type { KeptFiles } from './kept-files';

/** Browsers open at most six connections to a server, and downloads must leave some for sync. */
const MAX_CONCURRENT_DOWNLOADS = 3;

const DAMAGED = failure('damaged', 'The file did not arrive whole. Check your connection and try again.');
const DELETED = failure('document_deleted', 'This document has been deleted.');

/** The bytes are of use even when the device has no room to keep them. */
type Download = Result<{ bytes: Uint8Array; kept: Result }>;

/** Gives a document's file from the device, and fetches it first if need be. */
export function createFileReader(
  { services, send }: AccountContext,
  folder: FileFolder,
  keptFiles: KeptFiles,
): Pick<AccountFiles, 'read' | 'locate'> {
  const inFlightDownloads = new Map<string, Promise<Download>>();
  const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);

  async function isIntact(bytes: Uint8Array, { sizeBytes, sha256 }: KeptFile): Promise<boolean> {
    const actual = await describeFile(services, bytes);
    return actual.ok && actual.value.sizeBytes === sizeBytes && actual.value.sha256 === sha256;
  }

  async function downloadAndStore(file: KeptFile): Promise<Download> {
    const reply = await send(getFile(file));
    if (!reply.ok) return reply;
    const bytes = reply.value;
    if (!(await isIntact(bytes, file))) return DAMAGED;
    return success({ bytes, kept: await keptFiles.keepDownload(file.id, bytes) });
  }

  function downloadFile(file: KeptFile): Promise<Download> {
    const shared = inFlightDownloads.get(file.id);
    if (shared) return shared;
    const started = limitDownloads(() => downloadAndStore(file)).finally(() => inFlightDownloads.delete(file.id));
    inFlightDownloads.set(file.id, started);
    return started;
  }

  async function read(file: KeptFile): Promise<Result<Uint8Array>> {
    const local = await attemptStorage(() => folder.read(file.id));
    if (local.ok && local.value && (await isIntact(local.value, file))) return success(local.value);
    const downloaded = await downloadFile(file);
    return downloaded.ok ? success(downloaded.value.bytes) : downloaded;
  }

  async function locateOnDevice(file: KeptFile): Promise<Result<FileAddress>> {
    const address = await attemptStorage(() => folder.locate(file.id, file.mime));
    if (!address.ok) return address;
    return address.value ? success(address.value) : DELETED;
  }

  async function locate(file: KeptFile): Promise<Result<FileAddress>> {
    const local = await locateOnDevice(file);
    if (local.ok) return local;
    const downloaded = await downloadFile(file);
    if (!downloaded.ok) return downloaded;
    return downloaded.value.kept.ok ? locateOnDevice(file) : downloaded.value.kept;
  }

  return { read, locate };
}
