import { failure, type Failure } from '../result';

const MB = 1024 * 1024;
const GB = 1024 * MB;

export const MAX_ARCHIVE_BYTES = 32 * GB;
export const MAX_ENTRY_BYTES = 256 * MB;
export const MAX_DIRECTORY_BYTES = 32 * MB;

export function refusal<Code extends string>(code: Code, cause: string): Failure<Code> {
  return failure(code, `${cause} Nothing was changed.`);
}

export function damaged(detail: string): Failure<'damaged'> {
  return refusal('damaged', `This archive is damaged: ${detail}. Try another copy.`);
}

export function tooLarge(what: string, limitBytes: number): Failure<'too_large'> {
  const limit = limitBytes >= GB ? `${limitBytes / GB} GB` : `${limitBytes / MB} MB`;
  return refusal('too_large', `This archive is too large to restore. ${what} is over the limit of ${limit}.`);
}

export const DAMAGED = damaged('part of it is missing or unreadable, as happens when a download is cut short');

export const NOT_AN_ARCHIVE = refusal(
  'not_an_archive',
  'This is not an archive from this app. Choose the ZIP file that “Download everything” made.',
);

export const NEWER_FORMAT = refusal(
  'newer_format',
  'This archive was made by a newer version of the app. Update the app, then try again.',
);
