import type { Cue } from './catalog/cues';
import { NATURES, type Subject } from './catalog/subject';
import {
  hasTwoJobs,
  hasUnknownPurchase,
  hasUnknownQualifier,
  isCasualtyEvent,
  isFixture,
  isListItem,
  isNewWork,
  isRemodel,
} from './phrase-predicates';
import type { Phrase } from './read-title';
import { RULINGS, type Ruling } from './rulings';

export interface Finding {
  ruling: Ruling;
  subject: Subject | null;
}

interface ParsedTitle {
  phrases: readonly Phrase[];
  /** The phrase whose head ranks first in `NATURES`. */
  main: Phrase | undefined;
  hasNewWork: boolean;
  /** True if any phrase has any of `cues`. */
  hasCue(...cues: Cue[]): boolean;
}

/** The first matching rule decides. Returns null if the title is unrelated to a home. */
export function ruleOnTitle(phrases: readonly Phrase[]): Finding | null {
  const main = findMainPhrase(phrases);
  const newWork = phrases.find(isNewWork);
  const title: ParsedTitle = {
    phrases,
    main,
    hasNewWork: newWork !== undefined,
    hasCue: (...cues) => phrases.some((phrase) => cues.some((cue) => phrase.cues.has(cue))),
  };
  const subject = (newWork ?? findMainPhrase(dropAccessories(phrases)))?.head ?? null;
  if (title.hasCue('own_labor')) return { ruling: 'own_labor', subject };
  if (title.hasCue('elsewhere') && !title.hasNewWork) return null;

  const ruling =
    matchExcludedCost(title) ?? matchLargerJob(title) ?? matchMaintenance(title) ?? matchInstallation(title);
  if (ruling === null) return null;
  const isUnsupported = RULINGS[ruling].classification === 'improvement' && hasUnknownPurchase(phrases);
  return { ruling: isUnsupported ? 'unclear' : ruling, subject };
}

/** Running costs and movable goods, which do not count even within a remodel. */
function matchExcludedCost(title: ParsedTitle): Ruling | null {
  const { phrases, main, hasNewWork, hasCue } = title;
  if (!main?.head) return null;
  if (!hasNewWork && main.unknownAfterHead && main.cues.has('new')) return 'unclear';
  if (main.head.nature === 'running_cost') return checkForMixedJobs(title, 'running_cost');
  if (main.head.nature === 'movable' && !hasCue('fix', 'care')) {
    if (main.unknownAfterHead || main.cues.has('builtin') || main.cues.has('business')) return 'unclear';
    const isRemodelItem = isListItem(main) && phrases.slice(0, 1).some(isRemodel);
    return isRemodelItem || phrases.some(isFixture) ? 'mixed' : checkForMixedJobs(title, 'movable');
  }
  // A free-standing tub is plumbed in.
  if (main.cues.has('portable')) return main.head.category === 'bath' ? 'unclear' : 'movable';
  return hasCue('portable') ? 'unclear' : null;
}

/** Casualties, remodels and assessments, within which repair-type work can count. */
function matchLargerJob({ phrases, main, hasNewWork, hasCue }: ParsedTitle): Ruling | null {
  const isRebuild = hasNewWork || (main === undefined && hasCue('new') && !phrases[0]?.unknownAfterHead);
  if (phrases.some(isCasualtyEvent) && (isRebuild || hasCue('damage', 'fix', 'refinish'))) {
    return hasCue('business', 'indirect') ? 'unclear' : 'casualty';
  }
  if (phrases.some(isRemodel)) return hasCue('indirect', 'care') ? 'unclear' : 'remodel';
  if (main?.head?.nature !== 'assessment') return null;
  const namesImprovement =
    hasNewWork || phrases.flatMap(({ subjects }) => subjects).some(({ nature }) => nature === 'whole');
  return namesImprovement && !hasCue('fix', 'care', 'paint') ? 'fee' : 'assessment';
}

function matchMaintenance(title: ParsedTitle): Ruling | null {
  const { phrases, main, hasNewWork, hasCue } = title;
  const nature = main?.head?.nature;
  if (main?.cues.has('business') && nature !== 'upkeep') return nature === 'store' ? 'store' : 'unclear';
  if (main && hasCue('refinish')) return checkForMixedJobs(title, 'refinishing');
  if (hasCue('remodel')) return 'unclear';
  if (!hasNewWork && phrases.some(({ head }) => head?.nature === 'doubtful')) return 'unclear';
  if (hasCue('fix')) return checkForMixedJobs(title, hasCue('casualty') ? 'unclear' : 'repair');
  if (hasCue('paint')) return checkForMixedJobs(title, 'painting');
  if (main && (hasCue('care') || nature === 'upkeep')) {
    return checkForMixedJobs(title, hasCue('casualty') ? 'unclear' : 'upkeep');
  }
  return null;
}

function matchInstallation(title: ParsedTitle): Ruling | null {
  const { hasNewWork, hasCue } = title;
  const phrases = dropAccessories(title.phrases);
  const main = findMainPhrase(phrases);
  if (!main?.head) return null;
  const { nature } = main.head;
  if (hasCue('partial')) return 'part';
  if (hasNewWork) return 'improvement';
  if (hasCue('worn')) return hasCue('new') ? 'part' : 'repair';
  if (hasCue('indirect', 'damage')) return 'unclear';
  if (nature === 'part' || nature === 'store') return nature;
  if (phrases.some(hasUnknownQualifier)) return 'unclear';
  if (nature === 'fee') return 'fee';
  if (phrases.some(({ head, cues }) => head === null && cues.has('new'))) return 'improvement';
  if (phrases.some(({ subjects, joint }) => subjects.at(-1)?.nature === 'store' && joint !== 'credit')) return 'store';
  // "Vinyl siding" and "Pella windows" name a product, where "siding" alone may name what was repaired.
  const isProduct = nature === 'surface' && (hasCue('all') || main.cues.has('material') || main.cues.has('brand'));
  return nature === 'whole' || isProduct ? 'improvement' : 'unclear';
}

/** Returns 'mixed' in place of `ruling` if the title also names an improvement. */
function checkForMixedJobs({ phrases, hasNewWork }: ParsedTitle, ruling: Ruling): Ruling {
  return hasNewWork || hasTwoJobs(phrases) ? 'mixed' : ruling;
}

/** "Fence with gate" is about the fence. */
function dropAccessories(phrases: readonly Phrase[]): readonly Phrase[] {
  const [first, second] = phrases;
  return first?.head?.nature === 'whole' && second?.joint === 'accessory' ? [first] : phrases;
}

function findMainPhrase(phrases: readonly Phrase[]): Phrase | undefined {
  for (const nature of NATURES) {
    const phrase = phrases.find(({ head }) => head?.nature === nature);
    if (phrase) return phrase;
  }
  return undefined;
}
