import type { Cue } from './catalog/cues';
import { NATURES, type Subject } from './catalog/subject';
import { isSetting, type Phrase } from './read-title';
import type { Ruling } from './rulings';

export interface Finding {
  ruling: Ruling;
  subject: Subject | null;
}

/** The first rule that fits decides. Null when the title says nothing about a home. */
export function ruleOnTitle(phrases: readonly Phrase[]): Finding | null {
  const says = (...cues: Cue[]): boolean => phrases.some((phrase) => cues.some((cue) => phrase.cues.has(cue)));
  const main = mainPhrase(phrases);
  const subject = main?.head ?? null;
  const nature = subject?.nature;
  const newWork = phrases.find(isNewWork)?.head ?? null;
  const found = (ruling: Ruling): Finding => ({ ruling, subject: newWork ?? subject });
  const notCounted = (ruling: Ruling): Finding => found(newWork !== null || listsTwoJobs(phrases) ? 'mixed' : ruling);

  if (says('own_labor')) return found('own_labor');
  if (says('elsewhere') && newWork === null) return null;
  if (newWork === null && main?.unknownAfterHead && main.cues.has('new')) return found('unclear');
  if (nature === 'running_cost') return notCounted(nature);
  if (nature === 'movable' && !says('fix', 'care')) return notCounted(phrases.some(namesFixture) ? 'mixed' : nature);
  if (says('portable') && subject !== null) return found(subject.category === 'bath' ? 'unclear' : 'movable');
  if (says('casualty') && (says('damage', 'fix', 'refinish') || newWork !== null)) {
    return found(says('business', 'indirect') ? 'unclear' : 'casualty');
  }
  if (phrases.some(isRemodel)) return found(says('indirect', 'care') ? 'unclear' : 'remodel');
  if (nature === 'assessment') {
    return found(!says('fix', 'care', 'paint') && (newWork !== null || namesWholeThing(phrases)) ? 'fee' : nature);
  }
  if (main?.cues.has('business') && nature !== 'upkeep') return found(nature === 'store' ? nature : 'unclear');
  if (says('refinish') && subject !== null) return notCounted('refinishing');
  if (says('remodel') || (newWork === null && nature === 'doubtful')) return found('unclear');
  if (says('fix')) return notCounted('repair');
  if (says('paint')) return notCounted('painting');
  if (subject === null) return null;
  if (says('care') || nature === 'upkeep') return notCounted(says('casualty') ? 'unclear' : 'upkeep');
  if (says('partial')) return found('part');
  if (newWork !== null) return found('improvement');
  if (says('worn')) return found(says('new') ? 'part' : 'repair');
  if (says('indirect')) return found('unclear');
  if (nature === 'part' || nature === 'store') return found(nature);
  if (!isPlain(phrases)) return found('unclear');
  if (nature === 'fee') return found(nature);
  if (phrases.some((phrase) => phrase.head === null && phrase.cues.has('new'))) return found('improvement');
  if (phrases.some((phrase) => phrase.subjects.at(-1)?.nature === 'store' && phrase.joint !== 'credit'))
    return found('store');
  return found(nature === 'whole' ? 'improvement' : 'unclear');
}

function mainPhrase(phrases: readonly Phrase[]): Phrase | undefined {
  for (const nature of NATURES) {
    const phrase = phrases.find(({ head }) => head?.nature === nature);
    if (phrase) return phrase;
  }
  return undefined;
}

const NOT_NEW_WORK: readonly Cue[] = ['fix', 'care', 'paint', 'refinish', 'business', 'indirect'];

/** "New roof" or "replace all toilets", but not "new furnace igniter", "new roof quote" or "New Day Roofing". */
function isNewWork({ head, cues, unknownBeforeHead, unknownAfterHead }: Phrase): boolean {
  if (head === null || unknownAfterHead || !cues.has('new') || isOtherThanNew(cues)) return false;
  if (head.nature === 'part') return cues.has('all');
  if (head.nature === 'trade' || head.nature === 'room') return !unknownBeforeHead;
  // "Replace cracked tile" means the cracked pieces, but a leaking roof is replaced whole.
  if (head.nature === 'surface') return !cues.has('worn') || cues.has('all') || head.category === 'roofing';
  return head.nature === 'whole';
}

function isRemodel({ head, cues, unknownAfterHead }: Phrase): boolean {
  if (cues.has('business') || (head === null && unknownAfterHead)) return false;
  return cues.has('remodel') || (cues.has('addition') && head?.nature !== 'part');
}

/** "Carpet and paint" is two jobs, where "paint deck and fence" and "furnace and AC service" are one. */
function listsTwoJobs([first, ...rest]: readonly Phrase[]): boolean {
  if (first?.head?.nature !== 'whole' || isOtherThanNew(first.cues)) return false;
  return rest.some(({ joint, head, cues }) => joint === 'item' && (head ? cues.has('paint') : isOtherThanNew(cues)));
}

function isOtherThanNew(cues: ReadonlySet<Cue>): boolean {
  return NOT_NEW_WORK.some((cue) => cues.has(cue));
}

function namesFixture({ head }: Phrase): boolean {
  return head?.nature === 'whole' || head?.nature === 'surface' || head?.nature === 'part';
}

function namesWholeThing(phrases: readonly Phrase[]): boolean {
  return phrases.some(({ head }) => head?.nature === 'whole');
}

/** No unknown word could change what the title is about, as in "pool noodles" or "Acme Fence". */
function isPlain(phrases: readonly Phrase[]): boolean {
  const namesWhoDidIt = ({ head, cues, joint }: Phrase): boolean =>
    joint === 'credit' || cues.has('business') || (head !== null && isSetting(head) && head.nature !== 'room');
  const isKnown = ({ head, unknownBeforeHead, unknownAfterHead }: Phrase): boolean =>
    !unknownAfterHead && (!unknownBeforeHead || head?.branded === true || head?.nature === 'room');
  return phrases.every((phrase) => namesWhoDidIt(phrase) || isKnown(phrase));
}
