import type { Classification, HelperAnswers } from '../records/expense';
import { helperResult } from './helper';
import { RULINGS, type Guidance, type Ruling } from './rulings';
import { suggestForTitle, type Suggestion } from './suggest';

const NEVER_COUNTED: readonly Ruling[] = ['own_labor', 'movable', 'running_cost'];

/** What the IRS's text says of the work, where that is not the helper's result. Null where they agree. */
export function secondOpinion(answers: HelperAnswers, title: string): Guidance | null {
  const lawful = lawfulGuidance(answers, suggestForTitle(title));
  return lawful !== null && contradicts(lawful, helperResult(answers).classification) ? lawful : null;
}

/** What the IRS's text says of the work, going by its title and by whether it was part of a remodel. */
export function lawfulGuidance(answers: HelperAnswers | null, suggestion: Suggestion | null): Guidance | null {
  if (suggestion !== null && NEVER_COUNTED.includes(suggestion.ruling)) return suggestion;
  return answers?.partOfRemodel ? RULINGS.remodel : suggestion;
}

export function contradicts(lawful: Guidance, classification: Classification): boolean {
  return lawful.classification !== 'unsure' && lawful.classification !== classification;
}
