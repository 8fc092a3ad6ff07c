import type { Category } from '../records/expense';
import type { Subject } from './catalog/subject';
import { isListItem } from './phrase-predicates';
import { readTitle, type Phrase } from './read-title';
import { ruleOnTitle, type Finding } from './rule-on-title';
import { RULINGS, type Guidance, type Ruling } from './rulings';

/** Money that often comes back for such work, and has to be taken off the basis. */
export type Offset = 'energy_credit' | 'insurance_payout';

export interface Suggestion extends Guidance {
  category: Category;
  ruling: Ruling;
  /** The building components that the work installs, used to detect when it replaces earlier work. */
  components: readonly string[];
  offset: Offset | null;
}

/** What a title's words say of the work. Unsure when in doubt, and null when they say nothing about a home. */
export function suggestForTitle(title: string): Suggestion | null {
  const phrases = readTitle(title);
  const finding = ruleOnTitle(phrases);
  if (finding === null) return null;
  const category = categoryOf(finding, phrases) ?? (/leak/i.test(title) ? 'plumbing' : 'other');
  return {
    ...guidanceFor(finding, category),
    category,
    ruling: finding.ruling,
    components: getComponents(finding, phrases),
    offset: getOffset(finding),
  };
}

const NEVER_COUNTED_RULINGS: readonly Ruling[] = ['own_labor', 'movable', 'running_cost'];

/** True for a cost that stays out of the basis even as part of a larger job. */
export function isNeverCounted(suggestion: Suggestion | null): boolean {
  return suggestion !== null && NEVER_COUNTED_RULINGS.includes(suggestion.ruling);
}

const CONCLUSIVE_PAYEE_RULINGS: readonly Ruling[] = ['running_cost', 'movable', 'upkeep', 'store'];

/** A payee's name tells the trade, but not whether the job was an improvement or a repair. */
export function suggestForMerchant(payee: string): Suggestion | null {
  const suggestion = suggestForTitle(payee);
  if (suggestion === null) return null;
  // The ruling must come from a subject ("Pest Control"), not from a cue that any firm may use ("Plumbing Service").
  const isFromSubject = readTitle(payee).some(({ head }) => head?.nature === suggestion.ruling);
  if (isFromSubject && CONCLUSIVE_PAYEE_RULINGS.includes(suggestion.ruling)) return suggestion;
  return { ...suggestion, ...RULINGS.unclear, ruling: 'unclear', offset: null };
}

function guidanceFor({ ruling, subject }: Finding, category: Category): Guidance {
  const counted = ruling === 'improvement' || ruling === 'fee';
  if (!counted || subject?.listed === undefined || subject.category !== category) return RULINGS[ruling];
  const [name, source] = subject.listed;
  return { classification: 'improvement', guidance: `The IRS lists ${name} as adding to a home’s basis.`, source };
}

/** A remodel includes its room's components, so "tile for kitchen remodel" is replaced along with the kitchen. */
function getComponents({ ruling, subject }: Finding, phrases: readonly Phrase[]): readonly string[] {
  if (ruling !== 'remodel' && phrases.some(({ cues }) => cues.has('fix'))) return [];
  const heads =
    ruling === 'remodel' || ruling === 'improvement' ? phrases.filter(isWholeJob).map(({ head }) => head) : [];
  return [...new Set([subject, ...heads].flatMap((each) => each?.components ?? []))];
}

function isWholeJob(phrase: Phrase): boolean {
  return isListItem(phrase) || phrase.cues.has('remodel');
}

function getOffset({ ruling, subject }: Finding): Offset | null {
  if (ruling === 'casualty') return 'insurance_payout';
  return (ruling === 'improvement' || ruling === 'remodel') && subject?.energy ? 'energy_credit' : null;
}

function categoryOf({ ruling, subject }: Finding, phrases: readonly Phrase[]): Category | undefined {
  const named = phrases.flatMap((phrase) => phrase.subjects);
  const own = subject?.category ?? 'other';
  const addsRoom = phrases.some(
    ({ cues, head }) =>
      (cues.has('addition') && (own === 'other' || head?.nature === 'room')) ||
      (cues.has('new') && own === 'other' && head?.nature === 'room'),
  );
  if (addsRoom && RULINGS[ruling].classification === 'improvement') return 'additions';
  const room = named.find(({ nature, category }) => nature === 'room' && category !== 'other');
  if (ruling === 'remodel' && room) return room.category;
  if (own === 'kitchen' && named.some(({ category }) => category === 'bath')) return 'bath';
  if (subject?.nature === 'movable' || subject?.nature === 'running_cost') return own;

  // A part takes after what it is a part of: a pool filter is no furnace filter.
  const isPiece = subject?.nature === 'part' || subject?.nature === 'upkeep';
  const isOwner = ({ nature }: Subject): boolean => nature === 'whole' || nature === 'surface';
  const owner = isPiece ? phrases.find(({ head }) => head === subject)?.subjects.find(isOwner) : undefined;
  return [owner, subject, ...named].find((each) => each && each.category !== 'other')?.category;
}
