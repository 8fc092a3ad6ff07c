import { failure } from '../../../core/result';

export const LOCKED_PDF = failure(
  'unviewable',
  'This PDF is locked by a password. It is kept as it is, and another app can open it. To have it in your report, add a copy that has no password.',
);

export const DAMAGED_FILE = failure(
  'unviewable',
  'This file seems to be damaged. It is kept as it is, and another app may still open it. If you can, add a fresh copy.',
);
