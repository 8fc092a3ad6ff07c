import { MAX_DOCUMENT_BYTES, type DocumentMime } from '../../core/records/document';
import { failure, success, type Result } from '../../core/result';
import type { KeptFile } from '../account';
import type { DataServices } from '../services/data-services';
import { sha256Of } from './sha256';

const SIGNATURES: [DocumentMime, number[]][] = [
  ['image/jpeg', [0xff, 0xd8, 0xff]],
  ['image/png', [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]],
  ['application/pdf', [0x25, 0x50, 0x44, 0x46, 0x2d]],
];

/** A file's type by its first bytes, its size and its SHA-256. */
export async function describeFile(services: DataServices, bytes: Uint8Array): Promise<Result<Omit<KeptFile, 'id'>>> {
  if (bytes.length === 0) return failure('empty', 'This file is empty.');
  if (bytes.length > MAX_DOCUMENT_BYTES) return failure('too_large', 'This file is larger than the limit of 20 MB.');
  const mime = SIGNATURES.find(([, signature]) => signature.every((byte, index) => bytes[index] === byte))?.[0];
  if (!mime) return failure('unsupported_type', 'This file is not a JPEG, a PNG or a PDF.');
  return success({ mime, sizeBytes: bytes.length, sha256: await sha256Of(services, bytes) });
}
