import type { Category } from '../records/expense';
import type { Subject } from './catalog/subject';
import { readTitle, type Phrase } from './read-title';
import { ruleOnTitle, type Finding } from './rule-on-title';
import { RULINGS, type Guidance, type Ruling } from './rulings';

/** Money that often comes back for such work, and has to be taken off the basis. */
export type Offset = 'energy_credit' | 'insurance_payout';

export interface Suggestion extends Guidance {
  category: Category;
  ruling: Ruling;
  /** The places in the home that such work fills, for telling when it replaces earlier work. */
  fills: readonly string[];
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
    fills: placesFilled(finding, phrases),
    offset: offsetFor(finding),
  };
}

const CLEAR_FROM_A_PAYEE: readonly Ruling[] = ['running_cost', 'movable', 'upkeep', 'store'];

/** A payee's name tells the trade, but not whether the job was an improvement or a repair. */
export function suggestForMerchant(payee: string): Suggestion | null {
  const suggestion = suggestForTitle(payee);
  if (suggestion === null || CLEAR_FROM_A_PAYEE.includes(suggestion.ruling)) return suggestion;
  return { ...suggestion, ...RULINGS.unclear, ruling: 'unclear', offset: null };
}

function guidanceFor({ ruling, subject }: Finding, category: Category): Guidance {
  const counted = ruling === 'improvement' || ruling === 'fee';
  if (!counted || subject?.listed === undefined || subject.category !== category) return RULINGS[ruling];
  const [name, source] = subject.listed;
  return { classification: 'improvement', guidance: `The IRS lists ${name} as adding to a home’s basis.`, source };
}

/** A remodel fills its room too, so "tile for kitchen remodel" goes when the kitchen does. */
function placesFilled({ ruling, subject }: Finding, phrases: readonly Phrase[]): readonly string[] {
  if (ruling !== 'remodel' && phrases.some(({ cues }) => cues.has('fix'))) return [];
  const heads =
    ruling === 'remodel' || ruling === 'improvement' ? phrases.filter(isWholeJob).map(({ head }) => head) : [];
  return [...new Set([subject, ...heads].flatMap((each) => each?.fills ?? []))];
}

function isWholeJob({ joint, cues }: Phrase): boolean {
  return joint === 'item' || cues.has('remodel');
}

function offsetFor({ ruling, subject }: Finding): Offset | null {
  if (ruling === 'casualty') return 'insurance_payout';
  return ruling === 'improvement' && subject?.energy ? 'energy_credit' : null;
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
