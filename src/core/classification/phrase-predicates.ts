import type { Cue } from './catalog/cues';
import type { Nature } from './catalog/subject';
import { isSetting, type Phrase } from './read-title';

const NON_INSTALLATION_CUES: readonly Cue[] = ['fix', 'care', 'paint', 'refinish', 'business', 'indirect'];
const FIXTURE_NATURES: readonly Nature[] = ['whole', 'surface', 'part', 'doubtful'];
const DESCRIPTIVE_CUES: readonly Cue[] = ['modifier', 'material', 'brand', 'all'];

/** "New roof" or "replace all toilets", but not "new furnace igniter", "new roof quote" or "New Day Roofing". */
export function isNewWork(phrase: Phrase): boolean {
  const { head, cues, unknownBeforeHead, unknownAfterHead } = phrase;
  if (head === null || unknownAfterHead || !cues.has('new') || hasNonInstallationCue(phrase)) return false;
  if (unknownBeforeHead && (head.ambiguous || isSetting(head))) return false;
  if (head.nature === 'part') return cues.has('all');
  // "Replace cracked tile" means the cracked pieces, but a leaking roof is replaced whole.
  if (head.nature === 'surface') return !cues.has('worn') || cues.has('all') || head.category === 'roofing';
  return head.nature === 'whole' || head.nature === 'trade' || head.nature === 'room';
}

export function isRemodel({ head, cues, unknownAfterHead }: Phrase): boolean {
  if (cues.has('business') || (head === null && unknownAfterHead)) return false;
  return cues.has('remodel') || (cues.has('addition') && head?.nature !== 'part');
}

/** "Hail damage" or "after the storm", but not a product such as "storm drain" or "fire door". */
export function isCasualtyEvent({ head, cues, joint, unknownAfterHead }: Phrase): boolean {
  if (!cues.has('casualty')) return false;
  return cues.has('damage') || (head === null && (!unknownAfterHead || joint === 'preposition'));
}

export function isFixture({ head }: Phrase): boolean {
  return head !== null && FIXTURE_NATURES.includes(head.nature);
}

export function isListItem({ joint }: Phrase): boolean {
  return joint === 'item' || joint === 'accessory';
}

/** "Carpet and paint" is two jobs, where "paint deck and fence" and "furnace and AC service" are one. */
export function hasTwoJobs([first, ...rest]: readonly Phrase[]): boolean {
  if (first?.head?.nature !== 'whole' || hasNonInstallationCue(first)) return false;
  return rest.filter(isListItem).some((item) => (item.head ? item.cues.has('paint') : hasNonInstallationCue(item)));
}

/** In "oil for furnace" or "new floats for the pool", the purchase precedes the preposition and is not in the catalog. */
export function hasUnknownPurchase([first, second]: readonly Phrase[]): boolean {
  if (first === undefined || first.head !== null || second?.joint !== 'preposition') return false;
  // "Oil to gas conversion" is one noun phrase.
  if (second.cues.has('addition') && !first.unknownAfterHead) return false;
  const actionCues = [...first.cues].filter((cue) => !DESCRIPTIVE_CUES.includes(cue));
  if (first.unknownAfterHead) return actionCues.every((cue) => cue === 'new');
  return first.cues.size > 0 && actionCues.length === 0;
}

/** True if an unknown word could change the title's subject, as in "pool noodles" or "Acme Fence". */
export function hasUnknownQualifier(phrase: Phrase): boolean {
  if (isVendor(phrase)) return false;
  return phrase.unknownAfterHead || (phrase.unknownBeforeHead && phrase.head?.nature !== 'room');
}

function isVendor({ head, cues, joint }: Phrase): boolean {
  return joint === 'credit' || cues.has('business') || (head !== null && isSetting(head) && head.nature !== 'room');
}

function hasNonInstallationCue({ cues }: Phrase): boolean {
  return NON_INSTALLATION_CUES.some((cue) => cues.has(cue));
}
