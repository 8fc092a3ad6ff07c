import { BUILDING } from './building';
import { FEES } from './fees';
import { GROUNDS } from './grounds';
import { NOT_COUNTED } from './not-counted';
import type { Subject } from './subject';
import { SYSTEMS } from './systems';
import { UNDECIDED } from './undecided';

export const ALL_SUBJECTS: readonly Subject[] = [
  ...BUILDING,
  ...SYSTEMS,
  ...GROUNDS,
  ...FEES,
  ...UNDECIDED,
  ...NOT_COUNTED,
];
