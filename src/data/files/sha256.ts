import type { DataServices } from '../services/data-services';

/** As a document's row stores it: in lower-case hexadecimal. */
export async function sha256Of(services: Pick<DataServices, 'sha256'>, bytes: Uint8Array): Promise<string> {
  const digest = new Uint8Array(await services.sha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
