import type { HelperAnswers } from '../records/expense';
import { helperResult } from './helper';
import { RULINGS, type Guidance, type Ruling } from './rulings';
import { suggestForTitle } from './suggest';

const NEVER_COUNTED: readonly Ruling[] = ['own_labor', 'movable', 'running_cost'];

/** What the IRS's text says of the work, where that is not the helper's result. Null where they agree. */
export function secondOpinion(answers: HelperAnswers, title: string): Guidance | null {
  const lawful = lawfulGuidance(answers, title);
  const settled = lawful !== null && lawful.classification !== 'unsure';
  return settled && lawful.classification !== helperResult(answers).classification ? lawful : null;
}

function lawfulGuidance(answers: HelperAnswers, title: string): Guidance | null {
  const suggestion = suggestForTitle(title);
  if (suggestion !== null && NEVER_COUNTED.includes(suggestion.ruling)) return suggestion;
  return answers.partOfRemodel ? RULINGS.remodel : suggestion;
}
