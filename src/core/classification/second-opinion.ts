import type { Classification, HelperAnswers } from '../records/expense';
import { helperResult } from './helper';
import { RULINGS, type Guidance } from './rulings';
import { isNeverCounted, suggestForTitle, type Suggestion } from './suggest';

/** The IRS guidance for the work if it contradicts the helper's result, and null otherwise. */
export function getSecondOpinion(answers: HelperAnswers, title: string): Guidance | null {
  const irsGuidance = getIrsGuidance(answers, suggestForTitle(title));
  return irsGuidance !== null && contradicts(irsGuidance, helperResult(answers).classification) ? irsGuidance : null;
}

/** True if the work would count only as a casualty repair, which none of the five questions asks about. */
export function canBeCasualty(answers: HelperAnswers, title: string): boolean {
  const suggestion = suggestForTitle(title);
  if (isNeverCounted(suggestion)) return false;
  const outcomes = [helperResult(answers), getIrsGuidance({ ...answers, repairsCasualty: null }, suggestion)];
  return outcomes.every((outcome) => outcome?.classification !== 'improvement');
}

/** The IRS guidance for the work. A casualty or a remodel in `answers` takes precedence over the title's `suggestion`. */
export function getIrsGuidance(answers: HelperAnswers | null, suggestion: Suggestion | null): Guidance | null {
  if (isNeverCounted(suggestion)) return suggestion;
  if (answers?.repairsCasualty) return RULINGS.casualty;
  return answers?.partOfRemodel ? RULINGS.remodel : suggestion;
}

export function contradicts(irsGuidance: Guidance, classification: Classification): boolean {
  return irsGuidance.classification !== 'unsure' && irsGuidance.classification !== classification;
}
