import { failure } from '../result';
import { countOf } from '../text';

export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_COLUMNS = 200;
export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export const FILE_TOO_LARGE = failure(
  'too_large',
  `This file is too large. The limit is ${MAX_IMPORT_MEGABYTES} MB. Split it by year, and import each part.`,
);

export const TOO_MANY_ROWS = failure(
  'too_many_rows',
  `There are more than ${countOf(MAX_IMPORT_ROWS, 'row')}. Split them by year, and import each part.`,
);

export const TOO_MANY_COLUMNS = failure(
  'too_many_columns',
  `There are more than ${MAX_IMPORT_COLUMNS} columns. Copy the ones that you need into a new file.`,
);
